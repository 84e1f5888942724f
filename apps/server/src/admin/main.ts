import { Command } from '@commander-js/extra-typings';
import { addAccountCommands } from './commands/accounts.ts';
import { addContentCommands } from './commands/content.ts';
import { addLogCommand } from './commands/log.ts';
import { addOfferCommands } from './commands/offers.ts';
import { addPlaceCommands } from './commands/places.ts';
import { addReportCommands } from './commands/reports.ts';
import { formatError } from './output.ts';

const program = new Command('npm run admin --')
  .description("Turnout's back office. Settings come from the environment or from .env.")
  .showHelpAfterError();

addOfferCommands(program);
addPlaceCommands(program);
addReportCommands(program);
addContentCommands(program);
addAccountCommands(program);
addLogCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(formatError(error));
  process.exitCode = 1;
}
