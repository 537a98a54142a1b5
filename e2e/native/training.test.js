import { screen } from '@testing-library/react-native';
import { createDispatch, createTechnician } from '../support/fixtures';
import {
  fillField,
  launchSignedIn,
  pressControl,
} from '../support/nativePhone';

const ARTICLE_BODY = /<body>\s*<\w+>/;

async function openTraining() {
  await pressControl('Profile');
  await pressControl('Training');
}

test('acceptance check 12: an article that was opened once displays offline', async () => {
  const phone = await launchSignedIn(await createTechnician());
  await openTraining();
  await pressControl(/^Reading the/);
  const onlineHtml = (await screen.findByText(ARTICLE_BODY)).props.children;
  phone.setConnected(false);
  phone.restartApp();

  await openTraining();
  await pressControl(/^Reading the/);

  expect((await screen.findByText(ARTICLE_BODY)).props.children).toBe(
    onlineHtml,
  );
});

test('search narrows the articles', async () => {
  await launchSignedIn(await createTechnician());
  await openTraining();

  await fillField('Search articles', ' CONFINED ');

  expect(
    await screen.findByRole('button', { name: /^Confined/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/^Reading the/)).not.toBeOnTheScreen();
});

test("search finds a word that is only in an article's text", async () => {
  await launchSignedIn(await createTechnician());
  await openTraining();

  await fillField('Search articles', 'power-factor');

  expect(await screen.findByText(/^Reading the/)).toBeOnTheScreen();
  expect(screen.queryByText('Working offline')).not.toBeOnTheScreen();
});

test('"What to check first" opens the article for the event kind', async () => {
  const technician = await createTechnician();
  await createDispatch(technician, { event: { kind: 'short_cycling' } });
  await launchSignedIn(technician);
  await pressControl('Barn well');

  await pressControl('What to check first');

  await screen.findByText(ARTICLE_BODY);
  expect(
    screen.getByRole('heading', { name: /^Short cycling/ }),
  ).toBeOnTheScreen();
});
