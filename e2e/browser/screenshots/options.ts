import { parseArgs } from 'node:util';
import { LANGUAGES } from '@tipahiya/mobile/src/i18n/languages.ts';
import { z } from 'zod';
import { SCENARIOS } from './scenarios/index.ts';

const ARGUMENT_DEFINITIONS = {
  size: { type: 'string', default: '390x844' },
  language: { type: 'string', default: 'en' },
  theme: { type: 'string', default: 'light' },
  'text-scale': { type: 'string', default: '1' },
  scenario: { type: 'string', multiple: true, default: Object.keys(SCENARIOS) },
  'skip-export': { type: 'boolean', default: false },
  docs: { type: 'boolean', default: false },
  help: { type: 'boolean', default: false },
} as const;

const USAGE = `Usage: npm run screenshots -- [options]

  --size WIDTHxHEIGHT  Screen size in dp. Default: 390x844.
  --language CODE      ${LANGUAGES.join(', ')}. Default: en.
  --theme NAME         light or dark. Default: light.
  --text-scale FACTOR  The phone's font size, from 1 to 2. Default: 1.
  --scenario NAME      Repeatable. Default: all of ${Object.keys(SCENARIOS).join(', ')}.
  --skip-export        Reuses the previous export of the preview.
  --docs               Also rewrites docs/images/.`;

const optionsSchema = z
  .object({
    size: z.string().regex(/^\d{3,4}x\d{3,4}$/, 'expected WIDTHxHEIGHT, such as 360x640'),
    language: z.enum(LANGUAGES),
    theme: z.enum(['light', 'dark']),
    'text-scale': z.coerce.number().min(1).max(2),
    scenario: z.array(z.enum(Object.keys(SCENARIOS))),
    'skip-export': z.boolean(),
    docs: z.boolean(),
  })
  .transform(({ size, language, theme, 'text-scale': textScale, ...values }) => {
    const [width, height] = size.split('x');
    return {
      variantName: `${size}-${language}-${theme}-${Math.round(textScale * 100)}`,
      viewport: { width: Number(width), height: Number(height) },
      language,
      theme,
      textScale,
      scenarioNames: values.scenario,
      skipsExport: values['skip-export'],
      writesDocsImages: values.docs,
    };
  });

export type ScreenshotOptions = z.infer<typeof optionsSchema>;

/** For --help or an invalid argument, prints the usage and exits. */
export function loadOptions(): ScreenshotOptions {
  try {
    const { values } = parseArgs({ options: ARGUMENT_DEFINITIONS });
    if (!values.help) return optionsSchema.parse(values);
  } catch (error) {
    console.error(error instanceof z.ZodError ? z.prettifyError(error) : String(error));
    process.exitCode = 1;
  }
  console.log(USAGE);
  process.exit();
}
