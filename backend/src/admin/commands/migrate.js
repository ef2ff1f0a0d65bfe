import { readDatabaseSettings } from '../../config/settings';
import { migrateDatabase } from '../../database/migrate';

export function addMigrateCommand(program) {
  program
    .command('migrate')
    .description('bring the database up to date')
    .action(async () => {
      for (const name of await migrateDatabase(
        readDatabaseSettings(process.env),
      ))
        console.log(`Applied ${name}`);
      console.log('The database is up to date.');
    });
}
