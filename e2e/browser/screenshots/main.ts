import path from 'node:path';
import { createDatabaseBackend } from '@tipahiya/dev-server';
import { SAMPLE_SETTINGS, seedMeterTariffs } from '@tipahiya/dev-server/tools';
import { launchChromium } from '../support/chromium.ts';
import { exportPreview } from '../support/preview-export.ts';
import { startPreviewServer } from '../support/server.ts';
import { writeDocsImages } from './docs-images.ts';
import { loadOptions } from './options.ts';
import { runScenario } from './scenario.ts';
import { SCENARIOS } from './scenarios/index.ts';

const options = loadOptions();
const variantDirectory = path.join(import.meta.dirname, '../output', options.variantName);
const scenarios = Object.entries(SCENARIOS).filter(([name]) => options.scenarioNames.includes(name));

const browser = await launchChromium();
if (!options.skipsExport) {
  console.log('Exporting the preview...');
  await exportPreview();
}
const server = await startPreviewServer({
  settings: { ...SAMPLE_SETTINGS, PAYMENT_INSTRUCTIONS: 'Pay in cash at the office every Monday.' },
});

try {
  await seedMeterTariffs(createDatabaseBackend(server));
  for (const [name, scenario] of scenarios) {
    const outputDirectory = path.join(variantDirectory, name);
    try {
      const screenshotCount = await runScenario(scenario, { browser, server, options, outputDirectory });
      console.log(`Wrote ${screenshotCount} screenshots to ${outputDirectory}`);
    } catch (error) {
      console.error(`Scenario ${name} failed:`, error);
      process.exitCode = 1;
    }
  }
  if (options.writesDocsImages && !process.exitCode) await writeDocsImages(browser, variantDirectory);
} finally {
  await browser.close();
  await server.close();
}
