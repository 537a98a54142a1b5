import { applyEntry, compareQueueOrder, isInQueue } from './dispatches';

const TECHNICIAN = { id: 'dana', role: 'technician' };
const OCCURRED_AT = '2027-01-08T15:00:00Z';

function buildEntry(action) {
  return { type: 'transition', body: { action, occurredAt: OCCURRED_AT } };
}

test('an unsent accept assigns the offer to the technician', () => {
  const offer = { state: 'offered', technicianId: null };

  expect(applyEntry(offer, buildEntry('accept'), TECHNICIAN)).toMatchObject({
    state: 'accepted',
    technicianId: 'dana',
    acceptedAt: OCCURRED_AT,
  });
});

test.each([
  ['was cancelled', { state: 'cancelled', technicianId: 'dana' }],
  ['a colleague accepted', { state: 'accepted', technicianId: 'sam' }],
  ['is already further along', { state: 'on_site', technicianId: 'dana' }],
])('an unsent transition does not change a dispatch that %s', (_, job) => {
  expect(applyEntry(job, buildEntry('en_route'), TECHNICIAN)).toBe(job);
});

test.each([
  ['technician', false],
  ['hub_electrician', true],
])("another technician's job is in a %s's queue: %s", (role, expected) => {
  expect(
    isInQueue({ state: 'accepted', technicianId: 'sam' }, { id: 'dana', role }),
  ).toBe(expected);
});

test('the queue puts the furthest job first, then the oldest', () => {
  const expectedOrder = [
    { state: 'on_site', offeredAt: '2027-01-08T12:00:00Z' },
    { state: 'accepted', offeredAt: '2027-01-08T10:00:00Z' },
    { state: 'accepted', offeredAt: '2027-01-08T11:00:00Z' },
  ];

  expect([...expectedOrder].reverse().sort(compareQueueOrder)).toEqual(
    expectedOrder,
  );
});
