import { Command } from '@commander-js/extra-typings';
import { addLogCommand } from './commands/log.ts';
import { addOfferCommands } from './commands/offers.ts';
import { addPlaceCommands } from './commands/places.ts';
import { formatError } from './output.ts';

const program = new Command('npm run admin --')
  .description("Turnout's back office. Settings come from the environment or from .env.")
  .showHelpAfterError();

addOfferCommands(program);
addPlaceCommands(program);
addLogCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(formatError(error));
  process.exitCode = 1;
}
