import type {Command} from 'commander';
import {debtsImport} from './debts/debtsImport';
import {referencesImport} from './references/referencesImport';
import {runImport, type ImportKind, type ImportOptions} from './runImport';
import {settlementsImport} from './settlements/settlementsImport';
import {withToolServices} from './toolServices';

function addImportCommand(
  imports: Command,
  name: string,
  kind: ImportKind,
): void {
  imports
    .command(name)
    .summary(kind.summary)
    .description(`${kind.summary}\nColumns: ${kind.format.columns.join(', ')}`)
    .argument('<file>', 'a CSV file')
    .option(
      '--dry-run',
      'check the file, count what it would do, and change nothing',
    )
    .option(
      '--encoding <name>',
      "the file's encoding, such as windows-1252",
      'utf-8',
    )
    .action((file: string, options: ImportOptions) =>
      withToolServices(async services => {
        const counts = await runImport(services, kind, file, {
          ...options,
          onProgress: console.error,
        });
        Object.entries(counts).forEach(([what, count]) =>
          console.log(`${what}: ${count}`),
        );
        console.log(
          options.dryRun
            ? 'The file is good, and importing it would give these counts. Nothing was changed.'
            : 'Imported.',
        );
      }),
    );
}

export function addImportCommands(program: Command): void {
  const imports = program
    .command('import')
    .description("load one of the state's files");
  addImportCommand(imports, 'debts', debtsImport);
  addImportCommand(imports, 'references', referencesImport);
  addImportCommand(imports, 'settlements', settlementsImport);
}
