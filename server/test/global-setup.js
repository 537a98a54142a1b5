import { randomUUID } from 'node:crypto';
import { loadConfig } from '../src/config.js';
import { migrateDatabase } from '../src/database/migrate.js';
import {
  createDatabase,
  dropDatabase,
  replaceDatabaseName,
} from '../src/database/provisioning.js';
import { createDependencies } from '../src/dependencies.js';

/** Migrates one template database, which each test file copies. */
export default async function setUpTemplateDatabase(project) {
  const config = loadConfig();
  const databaseUrl = replaceDatabaseName(
    config.databaseUrl,
    `inrush_test_${randomUUID()}`,
  );
  await createDatabase(databaseUrl);
  const dependencies = await createDependencies({ ...config, databaseUrl });
  await migrateDatabase(dependencies);
  await dependencies.pool.end();

  project.provide('templateDatabaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
