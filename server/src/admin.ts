import {Command} from 'commander';
import {addImportCommands} from './admin/importCommands';
import {addSetupCommands} from './admin/setupCommands';

const program = new Command('admin')
  .description(
    "Al Corriente's operator's tool. It reads DATABASE_URL and TIME_ZONE.",
  )
  .showHelpAfterError();

addSetupCommands(program);
addImportCommands(program);

program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
