import { screen, waitFor } from '@testing-library/react-native';
import { callApi } from '../support/backend';
import { createElectrician } from '../support/fixtures';
import {
  closeSheetWith,
  delayNextSave,
  fillSiteDetails,
  launchOnInstalls,
  launchOnSite,
  launchWithSite,
  openStep,
  waitUntilSynced,
} from '../support/installPhone';
import { fillField, pressControl, pullToRefresh } from '../support/nativePhone';
import {
  buildCompleteSlots,
  buildUnmappedSlots,
  listSites,
  postHandoff,
  putSite,
  SITE_ADDRESS,
} from '../support/siteFixtures';

const SEARCH_LABEL = 'Search address or customer';

describe('the list', () => {
  test("shows a site's state and progress", async () => {
    await launchWithSite({ slots: buildUnmappedSlots() });

    expect(
      await screen.findByRole('button', { name: SITE_ADDRESS }),
    ).toHaveTextContent(/DraftStep 3 of 5 · 0 of 2 circuits have a sensor/);
  });

  test('searches the cached sites offline', async () => {
    const electrician = await createElectrician();
    await putSite(electrician);
    await putSite(electrician, { address: '9 Ridge Court' });
    const { phone } = await launchOnInstalls({ electrician });
    await screen.findByText(SITE_ADDRESS);
    phone.setConnected(false);

    await fillField(SEARCH_LABEL, 'theo RIDGE');

    expect(screen.getByText('9 Ridge Court')).toBeOnTheScreen();
    expect(screen.queryByText(SITE_ADDRESS)).not.toBeOnTheScreen();
  });

  test('finds a site beyond the cached pages', async () => {
    const electrician = await createElectrician();
    for (let number = 0; number <= 50; number += 1) {
      const address = number === 0 ? '1 Oldest Way' : `${number} Mill Street`;
      const slots = buildCompleteSlots();
      await postHandoff(
        electrician,
        await putSite(electrician, { address, slots }),
      );
    }
    const { phone } = await launchOnInstalls({ electrician });
    await screen.findByText('50 Mill Street');
    expect(phone.getStoredText()).not.toContain('Oldest');

    await fillField(SEARCH_LABEL, 'oldest');

    expect(await screen.findByText('1 Oldest Way')).toBeOnTheScreen();
  });

  test('drops a draft that was deleted on another phone', async () => {
    const { electrician, site } = await launchWithSite();
    await callApi(electrician.accessToken, 'DELETE', `/sites/${site.id}`);

    await pullToRefresh();

    expect(await screen.findByText('No installs yet')).toBeOnTheScreen();
  });

  test('keeps nothing of an untouched new install', async () => {
    const { phone } = await launchOnInstalls();
    await pressControl('New install');

    await pressControl('Close');

    await screen.findByText('No installs yet');
    expect(phone.getStoredText()).not.toContain('Main panel');
  });
});

describe('deleting a draft', () => {
  async function createAndCloseDraft() {
    await pressControl('New install');
    await fillSiteDetails();
    await pressControl('Close');
    await screen.findByText('Waiting to send');
  }

  async function deleteDraft() {
    await pressControl(/^Delete draft/);
    await pressControl('Delete');
    await screen.findByText('No installs yet');
  }

  test('removes it from the server', async () => {
    const { electrician } = await launchWithSite();

    await deleteDraft();

    await waitFor(async () => expect(await listSites(electrician)).toEqual([]));
  });

  test('sends nothing when it was never queued', async () => {
    const { phone } = await launchOnInstalls();
    await pressControl('New install');
    await fillField('Street address', '72 Orch');

    await deleteDraft();

    await waitUntilSynced(phone);
    expect(phone.writes).toEqual([]);
  });

  test('treats the 404 for an unsent draft as done', async () => {
    const { phone } = await launchOnInstalls();
    await screen.findByText('No installs yet');
    phone.setConnected(false);
    await createAndCloseDraft();
    await deleteDraft();

    phone.setConnected(true);

    await waitUntilSynced(phone);
    expect(phone.writes).toEqual(['DELETE /sites']);
    expect(phone.getStoredText()).not.toContain(SITE_ADDRESS);
  });

  test('removes it from the server when its save is in flight', async () => {
    const { electrician, phone } = await launchOnInstalls();
    const releaseSave = delayNextSave(phone);
    await createAndCloseDraft();
    await deleteDraft();

    releaseSave();

    await waitUntilSynced(phone);
    expect(await listSites(electrician)).toEqual([]);
    expect(phone.getStoredText()).not.toContain(SITE_ADDRESS);
  });

  test('succeeds when only an unsent edit made a mapped site a draft', async () => {
    const { electrician, phone } = await launchOnSite({
      slots: buildCompleteSlots(),
    });
    phone.setConnected(false);
    await openStep('Sensors');
    await pressControl('Well pump');
    await pressControl('Remove sensor');
    await closeSheetWith('Remove');
    await openStep('Site');
    await deleteDraft();

    phone.setConnected(true);

    await waitFor(async () => expect(await listSites(electrician)).toEqual([]));
  });

  test('is not offered for a mapped site', async () => {
    await launchWithSite({ slots: buildCompleteSlots() });

    await screen.findByText('Mapped');

    expect(screen.queryByLabelText(/^Delete draft/)).not.toBeOnTheScreen();
  });
});
