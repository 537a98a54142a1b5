import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSphere, createTechnician } from '../../test/factories.js';
import {
  buildOperationInput,
  createOperationRecords,
  getIntendedCaller,
  OPERATIONS,
  sendOperation,
} from '../../test/operations.js';
import { createImage } from '../../test/payloads.js';
import { postPhoto } from '../../test/requests.js';
import { setUpTestServer } from '../../test/test-server.js';

// Each request has its own forwarded address, so the rate limit refuses none.
setUpTestServer({ TRUST_PROXY: 'true' });

const RUNS_PER_FIELD = 12;
// After one of these succeeds, another request on the same records would not reach its writes.
const SINGLE_USE_OPERATIONS = [
  'redeemInvitation',
  'transitionDispatch',
  'submitOutcome',
];
const UUID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';

const MALFORMED_VALUES = {
  types: [undefined, null, true, [], {}, [null], [[]], [{}], [UUID, UUID]],
  text: [
    '',
    ' ',
    'with a \0 character',
    'unpaired \ud83d surrogate',
    `\\u0000%_'"\\`,
    'x'.repeat(3000),
    UUID,
  ],
  numbers: [
    -1,
    0,
    0.5,
    5e-324,
    2 ** 31 - 1,
    2 ** 31,
    2 ** 53,
    1e308,
    -1e308,
    '1e400',
    'NaN',
  ],
  dates: [
    '2027-02-30T00:00:00Z',
    '0000-01-01T00:00:00Z',
    '1970-01-01T00:00:00Z',
    '9000-12-31T23:59:59.999999999Z',
    '9999-12-31T23:59:59-23:59',
    '2027-01-08T24:00:00Z',
    '+275760-09-13T00:00:00Z',
  ],
  cursors: [
    '_',
    `2027-02-30T00:00:00Z_${UUID}`,
    '2027-01-08T00:00:00Z_\0',
    `2027-01-08T00:00:00Z_${UUID}_`,
  ],
};

const arbitraryValue = fc.oneof(
  ...Object.values(MALFORMED_VALUES).map(values => fc.constantFrom(...values)),
  fc.string({ unit: 'binary', minLength: 3 }),
  fc.double(),
);

/** Returns the key path of every property and item within `value`. */
function listNestedPaths(value, parentPath) {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([key, child]) => [
    [...parentPath, key],
    ...listNestedPaths(child, [...parentPath, key]),
  ]);
}

function listFieldPaths(operationId, { json, form }) {
  const { parameters = [] } = OPERATIONS[operationId];
  const inputKeys = { path: 'params', query: 'query', header: 'headers' };
  const paths = [
    ...parameters.map(parameter => [inputKeys[parameter.in], parameter.name]),
    ...listNestedPaths(json && { json }, []),
    ...listNestedPaths(form, ['form']),
  ];
  return paths.length > 0 ? paths : [['query', 'undocumented']];
}

function replaceField(input, path, value) {
  const parent = path.slice(0, -1).reduce((node, key) => node[key], input);
  parent[path.at(-1)] = value;
  return input;
}

test.each(Object.keys(OPERATIONS))(
  '%s answers no malformed value with a 5xx',
  async operationId => {
    let records = await createOperationRecords();
    const getCaller = () =>
      records[getIntendedCaller(operationId)] ?? {
        accessToken: records.sphere.apiKey,
      };
    const buildInput = () =>
      buildOperationInput(operationId, records, getCaller());
    const paths = listFieldPaths(operationId, buildInput());

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...paths),
        arbitraryValue,
        async (path, value) => {
          const input = replaceField(buildInput(), path, value);

          const { status } = await sendOperation(
            operationId,
            getCaller(),
            input,
          );

          expect(status).toBeLessThan(500);
          if (status === 200 && SINGLE_USE_OPERATIONS.includes(operationId)) {
            records = await createOperationRecords();
          }
        },
      ),
      { seed: 1, numRuns: paths.length * RUNS_PER_FIELD, unbiased: true },
    );
  },
);

test.each(['jpeg', 'png', 'webp'])(
  'answers no truncated or corrupted %s with a 5xx',
  async format => {
    const user = await createTechnician(await createSphere());
    const bytes = await createImage().toFormat(format).toBuffer();
    const arbitraryIndex = fc.nat(bytes.length - 1);
    const arbitraryFile = fc.oneof(
      arbitraryIndex.map(length => bytes.subarray(0, length)),
      fc
        .tuple(arbitraryIndex, fc.nat(255))
        .map(([index, byte]) => bytes.with(index, byte)),
    );

    await fc.assert(
      fc.asyncProperty(arbitraryFile, async file => {
        expect((await postPhoto(user, randomUUID(), file)).status).toBeLessThan(
          500,
        );
      }),
      { seed: 1, numRuns: 40 },
    );
  },
);
