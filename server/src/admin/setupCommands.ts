import type {Command} from 'commander';
import {addCentre, addStaff, changePassword, disableStaff} from './accounts';
import {askPassword} from './askPassword';
import {migrate} from './migrate';
import {withDatabase, withToolServices} from './toolServices';

export function addSetupCommands(program: Command): void {
  program
    .command('migrate')
    .description('bring the database up to date')
    .action(() =>
      withDatabase(async (_db, settings) => {
        const applied = await migrate(settings.DATABASE_URL);
        applied.forEach(name => console.log(`Applied ${name}.`));
        console.log('The database is up to date.');
      }),
    );

  program
    .command('centre')
    .description('manage regional centres')
    .command('add')
    .description('add a regional centre')
    .argument('<id>', 'a short id, such as norte')
    .argument('<name>', 'the name that clerks pick and paper shows')
    .action((id: string, name: string) =>
      withToolServices(async ({db}) => {
        await addCentre(db, {id, name});
        console.log(`Added the centre "${id}".`);
      }),
    );

  const staff = program.command('staff').description('manage staff accounts');
  staff
    .command('add')
    .description(
      'add an account; its password comes from a hidden prompt or standard input',
    )
    .argument('<username>')
    .requiredOption('--name <name>', 'the name that vouchers show')
    .requiredOption('--centre <id>', 'the centre where this person works')
    .action((username: string, options: {name: string; centre: string}) =>
      withToolServices(async ({db}) => {
        await addStaff(db, {
          username,
          name: options.name,
          centreId: options.centre,
          password: await askPassword(),
        });
        console.log(`Added the account "${username}".`);
      }),
    );

  staff
    .command('password')
    .description(
      'set a new password from a hidden prompt or standard input; it signs the account out and lifts a lock',
    )
    .argument('<username>')
    .action((username: string) =>
      withToolServices(async ({db}) => {
        await changePassword(db, username, await askPassword());
        console.log(`Changed the password of "${username}".`);
      }),
    );

  staff
    .command('disable')
    .description('close an account for good, and sign it out')
    .argument('<username>')
    .action((username: string) =>
      withToolServices(async ({db}) => {
        await disableStaff(db, username);
        console.log(`Disabled the account "${username}".`);
      }),
    );
}
