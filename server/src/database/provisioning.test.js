import { expect, inject, onTestFinished, test } from 'vitest';
import { generateDatabaseUrl } from '../../test/database-url.js';
import { createLogger } from '../logger.js';
import { connectPool } from './pool.js';
import { createDatabase, dropDatabase } from './provisioning.js';

const silentLogger = createLogger({ write() {} });

test('drops a database that has an open connection', async () => {
  const databaseUrl = generateDatabaseUrl(inject('templateDatabaseUrl'));
  await createDatabase(databaseUrl);
  const pool = await connectPool(databaseUrl, silentLogger);
  onTestFinished(() => pool.end());

  await dropDatabase(databaseUrl);

  await expect(connectPool(databaseUrl, silentLogger)).rejects.toThrow(
    'does not exist',
  );
});
