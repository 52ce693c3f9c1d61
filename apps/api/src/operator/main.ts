import { Command } from 'commander';
import { registerImportGazetteerCommand } from '../gazetteer/import-gazetteer.command.ts';
import { reportCommandError } from './command-errors.ts';
import { registerBalanceCommands } from './commands/balance.commands.ts';
import { registerDriverCommands } from './commands/driver.commands.ts';
import { registerPricingCommands } from './commands/pricing.commands.ts';
import { registerReportCommands } from './commands/report.commands.ts';
import { registerSessionCommands } from './commands/session.commands.ts';
import { registerSettlementCommands } from './commands/settlement.commands.ts';
import { registerTripCommands } from './commands/trip.commands.ts';

// npm runs a script in the repository's root, and puts the directory in which it was called in INIT_CWD.
if (process.env.npm_lifecycle_event === 'operator') process.chdir(process.env.INIT_CWD ?? '.');

const program = new Command('npm run operator --')
  .description(
    'Runs a city. Commands read and write the database at DATABASE_URL, and need no running server.',
  )
  .configureHelp({ minWidthToWrap: 24 })
  .showHelpAfterError('Add --help for usage.')
  .helpCommand(false)
  .exitOverride();

program.commandsGroup('Drivers and accounts:');
registerDriverCommands(program);
registerSessionCommands(program);

program.commandsGroup('Rates:');
registerPricingCommands(program);

program.commandsGroup('Trips:');
registerTripCommands(program);
registerReportCommands(program);

program.commandsGroup('Tips:');
registerBalanceCommands(program);
registerSettlementCommands(program);

program.commandsGroup('Addresses:');
registerImportGazetteerCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  process.exitCode = reportCommandError(error);
}
