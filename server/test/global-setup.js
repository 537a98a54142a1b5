import { loadConfig } from '../src/config.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { createDatabase, dropDatabase } from '../src/database/provisioning.js';
import { createDependencies } from '../src/dependencies.js';
import { generateDatabaseUrl } from './database-url.js';

/** Migrates one template database, which each test file copies. */
export default async function setUpTemplateDatabase(project) {
  const config = loadConfig();
  const databaseUrl = generateDatabaseUrl(config.databaseUrl);
  await createDatabase(databaseUrl);
  const dependencies = await createDependencies({ ...config, databaseUrl });
  await migrateDatabase(dependencies);
  await dependencies.pool.end();

  project.provide('templateDatabaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
