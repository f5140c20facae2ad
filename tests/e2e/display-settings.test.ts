import { warmFunctions } from '../../dev/emulators/start-emulators';
import { startSampleFeed } from '../../dev/sample-feed';
import { test } from '../support/display-fixtures';
import { openLiveDisplay, skipOverlay, waitUntilLive } from '../support/display-page';
import { expect } from '../support/e2e-fixtures';
import { createRemoteDriver } from '../support/remote-driver';
import { getSpokenTexts } from '../support/speech-recorder';
import { createEmptyTestOrganisation, emulatorAdmin, readStoredDocuments } from '../support/test-organisation';
import { testPorts } from '../support/test-ports';

let feedServer;

test.beforeAll(async () => {
  feedServer = await startSampleFeed(testPorts.sampleFeed);
  await warmFunctions(testPorts, ['newsFeed']);
});

test.afterAll(() => feedServer.close());

test('acceptance 3: an organisation with no units gets the empty message', async ({ openTv }) => {
  const organisation = await createEmptyTestOrganisation();

  const page = await openTv({ user: organisation.display });

  await expect(page.getByText('No units yet – create one in the management web app.')).toBeVisible();
});

test('acceptance 10: news off removes the band and survives a restart', async ({ organisation, openTv }) => {
  const { page, remote } = await openLiveDisplay(openTv, organisation);
  await expect(page.getByTestId('news-band')).toBeVisible();

  await remote.pressMenu();
  await remote.selectControl('News');
  await remote.pressBack();
  await expect(page.getByTestId('news-band')).toBeHidden();
  await page.reload();
  await waitUntilLive(page);

  await expect(page.getByTestId('news-band')).toBeHidden();
  await remote.pressMenu();
  await expect(page.getByRole('switch', { name: 'News' })).not.toBeChecked();
});

test('acceptance 11: a test call plays and stores no CallEvent', async ({ organisation, openTv }) => {
  const { page, remote } = await openLiveDisplay(openTv, organisation);
  await remote.holdOk();

  await remote.selectControl('Test call');

  await expect(page.getByTestId('overlay-title')).toHaveText('ALEX M.');
  await expect.poll(() => getSpokenTexts(page)).toEqual(['Alex M., please go to Room 01']);
  expect(await readStoredDocuments('callEvents', organisation.id)).toEqual([]);
});

test('the D-pad reaches every control, and focus survives each dialog and overlay', async ({
  organisation,
  openTv,
}) => {
  const branchNames = Array.from({ length: 8 }, (_, index) => `Branch ${index + 1}`);
  await Promise.all(branchNames.map((name) => emulatorAdmin.createUnit({ org_id: organisation.id, name })));
  const page = await openTv({ user: organisation.display, preparePage: (newPage) => newPage.clock.install() });
  const remote = createRemoteDriver(page);

  await test.step('Unit picker', async () => {
    await remote.expectFocus('Branch 1');
    expect(await remote.listReachableControls()).toEqual(['Sign out', ...branchNames, 'Test Clinic, Lisbon']);
    await expect(page.getByRole('button', { name: 'Test Clinic' })).toBeInViewport({ ratio: 0.9 });
    await remote.pressOk();
    await waitUntilLive(page);
  });

  await test.step('Settings', async () => {
    await remote.pressMenu();
    await remote.expectFocus('Voice volume');
    expect(await remote.listReachableControls()).toEqual([
      'Voice volume',
      'Repeat spoken call',
      'Overlay duration',
      'News',
      'Name privacy',
      'Large text',
      'Test call',
      'Change unit',
      'Sign out',
    ]);
  });

  await test.step('sign-out dialog', async () => {
    await remote.pressOk();
    await remote.expectFocus('Cancel');
    expect(await remote.listReachableControls()).toEqual(['Cancel', 'Sign out']);
    await remote.pressBack();
    await remote.expectFocus('Sign out');
    await expect(page.getByTestId('focus-outline')).toHaveCount(1);
  });

  await test.step('call overlay', async () => {
    await remote.selectControl('Test call');
    await skipOverlay(page, 1);
    await remote.expectFocus('Test call');
    await remote.pressBack();
    await remote.expectFocus(/Queue display/);
  });

  await test.step('"Leave display?"', async () => {
    await remote.pressBack();
    await remote.expectFocus('Stay');
    expect(await remote.listReachableControls()).toEqual(['Stay', 'Leave']);
    await remote.pressOk();
    await remote.expectFocus('Test Clinic, Lisbon');
    await remote.selectControl('Back to display');
    await remote.expectFocus(/Queue display/);
  });
});
