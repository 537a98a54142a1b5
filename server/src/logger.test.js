import { expect, test } from 'vitest';
import { PASSWORD } from '../test/factories.js';
import { rejectWrites } from '../test/failures.js';
import {
  buildOperationInput,
  createOperationRecords,
  sendOperation,
} from '../test/operations.js';
import { setUpTestServer, testServer } from '../test/test-server.js';

setUpTestServer();

test.each([
  ['redeemInvitation', 'users'],
  ['logIn', 'token_pairs'],
  ['refreshSession', 'token_pairs'],
  ['saveSite', 'sites'],
  ['saveSite', 'idempotency_keys'],
])(
  '%s that fails on %s logs no credential or access note',
  async (operationId, table) => {
    const records = await createOperationRecords();
    const { electrician, site } = records;
    await rejectWrites(table);

    await sendOperation(
      operationId,
      electrician,
      buildOperationInput(operationId, records, electrician),
    );

    const log = testServer.logLines.join('');
    const secrets = [
      PASSWORD,
      '$argon2',
      electrician.code,
      electrician.accessToken,
      electrician.refreshToken,
      site.accessNotes,
    ];
    expect(log).toContain('injected_failure');
    expect(secrets.filter(secret => log.includes(secret))).toEqual([]);
  },
);
