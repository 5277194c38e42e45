import {InvalidArgumentError, type Command} from 'commander';
import {readDay} from './csv/cells';
import {exceptionsReport, paymentsReport} from './exports/reports';
import {writeReport} from './exports/writeReport';
import {withToolServices} from './toolServices';

function dayOption(typed: string): string {
  try {
    return readDay(typed);
  } catch (error) {
    throw new InvalidArgumentError((error as Error).message);
  }
}

export function addExportCommands(program: Command): void {
  const reports = program
    .command('export')
    .description('write a report as CSV on standard output');

  reports
    .command('payments')
    .description('list approved card payments and applied bank payments')
    .requiredOption(
      '--from <date>',
      'the first day, such as 2027-01-01',
      dayOption,
    )
    .requiredOption('--to <date>', 'the last day, which is included', dayOption)
    .action(({from, to}: {from: string; to: string}) => {
      if (from > to) {
        throw new Error(`--from ${from} is after --to ${to}.`);
      }
      return withToolServices(({db, clock}) =>
        writeReport(db, paymentsReport(clock, from, to), process.stdout),
      );
    });

  reports
    .command('exceptions')
    .description('list all the money that needs a person')
    .action(() =>
      withToolServices(({db, clock}) =>
        writeReport(db, exceptionsReport(clock), process.stdout),
      ),
    );
}
