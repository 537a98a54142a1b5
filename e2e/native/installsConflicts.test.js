import { screen } from '@testing-library/react-native';
import { callApi } from '../support/backend';
import { createUser } from '../support/fixtures';
import {
  launchOnSite,
  openStep,
  submitAccessNotes,
  submitHandoff,
  waitForServerSite,
  waitUntilSynced,
} from '../support/installPhone';
import { fillField, pressControl } from '../support/nativePhone';
import {
  buildCompleteSlots,
  buildSlot,
  getLatestSite,
  putSite,
  SITE_ADDRESS,
} from '../support/siteFixtures';

async function saveAsColleague(electrician, changes) {
  const colleague = await createUser(electrician.company);
  await putSite(colleague, { ...(await getLatestSite(colleague)), ...changes });
}

/** Leaves the phone offline with an unsent edit of a site that a colleague has saved since. */
async function launchWithConflict() {
  const context = await launchOnSite({ slots: buildCompleteSlots() });
  context.phone.setConnected(false);
  await submitAccessNotes('Mine');
  await saveAsColleague(context.electrician, { accessNotes: 'Theirs' });
  return context;
}

test('"Keep mine" replaces the colleague\'s version', async () => {
  const { electrician, phone } = await launchWithConflict();
  phone.setConnected(true);

  await pressControl('Keep mine');

  await waitForServerSite(electrician, { accessNotes: 'Mine' });
});

test('"Keep mine" also sends the handoff that the conflict dropped', async () => {
  const { electrician, phone } = await launchWithConflict();
  await openStep('Handoff');
  await submitHandoff();
  await screen.findByText('Handoff waiting to send');
  phone.setConnected(true);

  await pressControl('Keep mine');

  await waitForServerSite(electrician, {
    accessNotes: 'Mine',
    state: 'handed_off',
  });
});

test('"Keep mine" holds while step 1 is half-typed', async () => {
  const { electrician, phone } = await launchWithConflict();
  await openStep('Site');
  await fillField('Town', '');
  phone.setConnected(true);

  await pressControl('Keep mine');
  await fillField('Town', 'East Fork');
  await openStep('Panel');

  await waitForServerSite(electrician, { locality: 'East Fork' });
});

test('"Use theirs" loads the colleague\'s version', async () => {
  const { phone } = await launchWithConflict();
  phone.setConnected(true);

  await pressControl('Use theirs');
  await pressControl('Discard mine');

  await screen.findByRole('heading', { name: 'Review and handoff' });
  await openStep('Site');
  expect(screen.getByLabelText('Access notes')).toHaveDisplayValue('Theirs');
});

test('leaving a step does not resolve a conflict', async () => {
  const { phone } = await launchWithConflict();
  phone.setConnected(true);
  await screen.findByText('Keep mine');

  await openStep('Sensors');

  await waitUntilSynced(phone);
  expect(phone.writes).toEqual(['PUT /sites']);
});

test("a draft with no unsent edits shows a colleague's newer version", async () => {
  const { electrician, phone } = await launchOnSite();
  await submitAccessNotes('Mine');
  await openStep('Site');
  await waitUntilSynced(phone);
  await saveAsColleague(electrician, { address: '74 Orchard Lane' });

  await pressControl('Close');
  await pressControl('74 Orchard Lane');

  expect(await screen.findByDisplayValue('74 Orchard Lane')).toBeOnTheScreen();
});

test('a conflict ends when the colleague deletes their version', async () => {
  const { electrician, phone, site } = await launchWithConflict();
  phone.setConnected(true);
  await screen.findByText('Keep mine');
  await saveAsColleague(electrician, { panels: [] });
  await callApi(electrician.accessToken, 'DELETE', `/sites/${site.id}`);
  await pressControl('Close');
  await screen.findByText('Edits only on this phone');

  await pressControl(SITE_ADDRESS);
  await openStep('Sensors');

  await waitForServerSite(electrician, { accessNotes: 'Mine' });
});

test('after handoff, "Keep mine" also keeps a breaker that the colleague added', async () => {
  const { electrician, phone, site } = await launchOnSite({
    slots: buildCompleteSlots(),
    isHandedOff: true,
  });
  await pressControl('Edit');
  phone.setConnected(false);
  await submitAccessNotes('Mine');
  await openStep('Review');
  await pressControl('Save revision');
  site.panels[0].slots.push(buildSlot({ slotNumber: 40, label: '' }));
  await saveAsColleague(electrician, { panels: site.panels });
  phone.setConnected(true);

  await pressControl('Keep mine');

  await waitForServerSite(electrician, {
    accessNotes: 'Mine',
    panels: site.panels,
  });
});
