import { loadConfig } from '../src/config.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { createDependencies } from '../src/dependencies.js';

try {
  const dependencies = await createDependencies(loadConfig());
  const names = await migrateDatabase(dependencies);
  console.log(
    names.length > 0
      ? `Applied ${names.join(', ')}`
      : 'The database is up to date',
  );
  await dependencies.pool.end();
} catch (error) {
  console.error(`error: ${error.message}`);
  process.exit(1);
}
