import {Command} from 'commander';
import {addExportCommands} from './admin/exportCommands';
import {addImportCommands} from './admin/importCommands';
import {addSetupCommands} from './admin/setupCommands';

const EXAMPLES = `
Examples:
  admin migrate
  admin centre add norte "Centro Regional Norte"
  admin staff add caja1 --name "Caja 1" --centre norte
  admin staff password caja1
  admin staff disable caja1
  admin import debts padron.csv --dry-run
  admin import references f7.csv --encoding windows-1252
  admin import settlements banco.csv
  admin export payments --from 2027-01-01 --to 2027-01-31 > pagos.csv
  admin export exceptions > excepciones.csv

Every command takes --help. The manual is docs/operations.md.`;

const program = new Command('admin')
  .description(
    "Al Corriente's operator's tool. It reads DATABASE_URL and TIME_ZONE from the environment or server/.env.",
  )
  .addHelpText('after', EXAMPLES)
  .showHelpAfterError('Add --help to see how this command is used.');

addSetupCommands(program);
addImportCommands(program);
addExportCommands(program);

program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
