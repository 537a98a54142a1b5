import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import {
  newPasswordFormSchema,
  profileFormSchema,
  signInFormSchema,
} from '../../src/domain/accounts';
import { declineFormSchema } from '../../src/domain/decline';
import { outcomeFormSchema, toOutcome } from '../../src/domain/outcomes';
import { callApi } from '../support/backend';
import { createTechnician } from '../support/fixtures';

const VALID_OUTCOME = {
  category: 'wiring',
  finding: 'Loose neutral',
  workDone: '',
  parts: [],
  photos: [],
  fixed: true,
  followUp: false,
};

let technician;

beforeAll(async () => {
  technician = await createTechnician();
});

/** A request that passes validation can still fail on its unknown ID or code, which is not the subject here. */
function isValidOnServer(method, path, body) {
  return callApi(technician.accessToken, method, path, body).then(
    () => true,
    error =>
      /not_found|invitation_invalid|invalid_credentials/.test(error.message),
  );
}

const repeatText = length => 'x'.repeat(length);
const buildParts = (length, part) =>
  Array(length).fill({ name: 'Relay', qty: 1, ...part });
const buildPhotos = length =>
  Array.from({ length }, () => ({ id: randomUUID(), takenAt: '' }));

test.each([
  [
    'a finding of 9 characters after trimming',
    false,
    { finding: ` ${repeatText(9)}\n` },
  ],
  ['a finding of 10 characters', true, { finding: repeatText(10) }],
  ['a finding of 5 emoji', true, { finding: '🔧'.repeat(5) }],
  [
    'a finding of 2,000 characters after trimming',
    true,
    { finding: ` ${repeatText(2000)} ` },
  ],
  ['a finding of 2,001 characters', false, { finding: repeatText(2001) }],
  ['work done of 2,000 characters', true, { workDone: repeatText(2000) }],
  ['work done of 2,001 characters', false, { workDone: repeatText(2001) }],
  ['a quantity of 0', false, { parts: buildParts(1, { qty: 0 }) }],
  ['a quantity of 99', true, { parts: buildParts(1, { qty: 99 }) }],
  ['a quantity of 100', false, { parts: buildParts(1, { qty: 100 }) }],
  ['a blank part name', false, { parts: buildParts(1, { name: ' ' }) }],
  [
    'a part name of 120 characters',
    true,
    { parts: buildParts(1, { name: repeatText(120) }) },
  ],
  [
    'a part name of 121 characters',
    false,
    { parts: buildParts(1, { name: repeatText(121) }) },
  ],
  ['50 parts', true, { parts: buildParts(50) }],
  ['51 parts', false, { parts: buildParts(51) }],
  ['10 photos', true, { photos: buildPhotos(10) }],
  ['11 photos', false, { photos: buildPhotos(11) }],
])(
  'an outcome with %s is valid on both sides: %s',
  async (_, expected, overrides) => {
    const values = { ...VALID_OUTCOME, ...overrides };
    const body = {
      ...toOutcome(values),
      id: randomUUID(),
      dispatchId: randomUUID(),
      occurredAt: new Date(),
    };

    expect(v.is(outcomeFormSchema, values)).toBe(expected);
    expect(await isValidOnServer('POST', '/outcomes', body)).toBe(expected);
  },
);

test.each([
  [0, false],
  [1, true],
  [500, true],
  [501, false],
])(
  'a decline reason of %i characters is valid on both sides: %s',
  async (length, expected) => {
    const reason = repeatText(length);
    const body = { action: 'decline', reason, occurredAt: new Date() };

    expect(
      v.is(declineFormSchema, { choice: 'Other', otherReason: reason }),
    ).toBe(expected);
    expect(
      await isValidOnServer(
        'POST',
        `/dispatches/${randomUUID()}/transition`,
        body,
      ),
    ).toBe(expected);
  },
);

test.each([
  [9, false],
  [10, true],
  [128, true],
  [129, false],
])(
  'a password of %i characters is valid on both sides: %s',
  async (length, expected) => {
    const body = {
      email: technician.email,
      code: 'unknown',
      password: repeatText(length),
    };

    expect(v.is(newPasswordFormSchema, body)).toBe(expected);
    expect(await isValidOnServer('POST', '/auth/invite/redeem', body)).toBe(
      expected,
    );
  },
);

test.each([
  [" Pat.O'Brien+work@Example.com ", true],
  ['dana@', false],
])(
  'the e-mail address %j is valid on both sides: %s',
  async (email, expected) => {
    const body = { email, password: 'any password' };

    expect(v.is(signInFormSchema, body)).toBe(expected);
    expect(await isValidOnServer('POST', '/auth/login', body)).toBe(expected);
  },
);

test.each([
  ['', true],
  ['+1 (555) 010-0142 ext. 7', true],
  ['\u202a555\u2011010\u20110142\u202c', true],
  ['555.0100', true],
  ['555010', false],
  ['call the shop', false],
])(
  'the phone number %j is valid on both sides: %s',
  async (phone, expected) => {
    expect(
      v.is(profileFormSchema, { displayName: 'Dana', phone, photo: null }),
    ).toBe(expected);
    expect(await isValidOnServer('PATCH', '/me', { phone })).toBe(expected);
  },
);
