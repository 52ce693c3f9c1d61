import { runEntryPoint } from '@tipahiya/api';
import { openDevelopmentDatabase } from '@tipahiya/dev-server/development-database';
import { printInstructions } from './instructions.ts';
import { loadLaunchOptions } from './launch-options.ts';
import { assertPortsAreFree } from './ports.ts';
import { runProcesses } from './processes.ts';
import { waitUntilReady } from './readiness.ts';

await runEntryPoint(async () => {
  const options = loadLaunchOptions();
  await assertPortsAreFree(options.settings);
  if (!options.isInMemory) {
    // The server does this too, but its error would be lost among the output of the other processes.
    const database = await openDevelopmentDatabase();
    await database.close();
  }

  console.log('Starting the server, Expo and the browser preview. The first start takes a minute or two.');
  void waitUntilReady(options.settings).then(() => printInstructions(options));
  process.exit(await runProcesses(options));
});
