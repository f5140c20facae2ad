import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/unit-time';

import { waitUntilLive } from '../support/display-page';
import { expect } from '../support/e2e-fixtures';
import { test as proxyTest } from '../support/fault-proxy';
import { openProxiedDisplay, parseSpokenCode } from '../support/proxied-display';
import { addTicket, callTicket } from '../support/queue-actions';
import { seedWaitingTickets } from '../support/seed-display';
import { getSpokenTexts } from '../support/speech-recorder';
import { createTestOrganisation, updateStoredDocument } from '../support/test-organisation';

const OFFLINE_TEXT = 'Offline – showing last data';

const test = proxyTest.extend({
  organisation: async ({}, use) => use(await createTestOrganisation({ unitSettings: { overlay_seconds: 5 } })),
  openDisplay: ({ openTv, organisation, faultProxy }, use) =>
    use((options) => openProxiedDisplay({ openTv, organisation, faultProxy }, options)),
});

async function expectSpokenCodes({ page, advanceUntil }, expectedCodes) {
  const getSpokenCodes = async () => (await getSpokenTexts(page)).map(parseSpokenCode);
  await advanceUntil(async () => (await getSpokenCodes()).length >= expectedCodes.length);
  await advanceUntil(() => page.getByTestId('call-overlay').isHidden());
  expect(await getSpokenCodes()).toEqual(expectedCodes);
}

/** Returns the bytes of the origin's private files, where expo-sqlite keeps its database, as text. */
function readSqliteFiles(page) {
  return page.evaluate(async () => {
    const texts = [];
    const entries = [await navigator.storage.getDirectory()];
    for (const entry of entries) {
      if (entry.kind === 'directory') entries.push(...(await Array.fromAsync(entry.values())));
      else texts.push(await (await entry.getFile()).text());
    }
    return texts.join('');
  });
}

function expectSavedText(page, text, isExpected = true) {
  // A read that overlaps a write rejects, and is retried.
  return expect(async () => expect((await readSqliteFiles(page)).includes(text)).toBe(isExpected)).toPass({
    timeout: 30_000,
  });
}

test('acceptance 9: a call made during a 5-minute outage is listed and not spoken', async ({
  organisation,
  faultProxy,
  openDisplay,
}) => {
  const ticket = await addTicket(organisation, { code: 'XPTO1' });
  const { page, advanceTime, advanceUntil, hasStatus } = await openDisplay();

  faultProxy.setFault('drop');
  await callTicket(organisation, ticket.ticket_id);
  await advanceTime(5 * MINUTE_MS, 5_000);
  await expect(page.getByText(OFFLINE_TEXT)).toBeVisible();
  await expect(page.getByTestId('waiting-ticket')).toContainText('XPTO1');

  faultProxy.clearFaults();
  await advanceUntil(() => hasStatus('live'));
  await expect(page.getByTestId('recent-call')).toContainText('XPTO1');
  await expect(page.getByText(OFFLINE_TEXT)).toBeHidden();
  await advanceTime(10_000);
  expect(await getSpokenTexts(page)).toEqual([]);
});

test('12 calls during a 30 s outage are announced once each, in order', async ({ faultProxy, openDisplay }) => {
  const display = await openDisplay();

  faultProxy.setFault('reset');
  const codes = [];
  for (let index = 0; index < 12; index += 1) {
    codes.push(await display.storeCall());
    await display.advanceTime(2_500, 2_500);
  }
  faultProxy.clearFaults();

  await expectSpokenCodes(display, codes);
});

test('dropped packets turn the dot amber within 25 s, and the call follows the link', async ({
  faultProxy,
  openDisplay,
}) => {
  const display = await openDisplay();

  faultProxy.setFault('drop', ['firestore']);
  const code = await display.storeCall();
  await display.advanceTime(25_000);
  expect(await display.hasStatus('reconnecting')).toBe(true);
  faultProxy.clearFaults();

  await expectSpokenCodes(display, [code]);
});

test('a stream that stalled in a short outage is replaced although no check failed', async ({
  faultProxy,
  openDisplay,
}) => {
  const display = await openDisplay();

  faultProxy.setFault('drop', ['firestore']);
  faultProxy.clearFaults();

  await expectSpokenCodes(display, [await display.storeCall()]);
});

test('calls are announced and the queue stays live while Functions are down', async ({ faultProxy, openDisplay }) => {
  faultProxy.setFault('refuse', ['functions']);
  const display = await openDisplay();

  await display.advanceTime(90_000, 3_000);

  await expectSpokenCodes(display, [await display.storeCall()]);
  await waitUntilLive(display.page);
  await expect(display.page.getByText(OFFLINE_TEXT)).toBeHidden();
});

test('a restart with packets dropped shows the saved queue', async ({ organisation, faultProxy, openDisplay }) => {
  await seedWaitingTickets(organisation, [{ customer_name: 'Maria Santos' }]);
  const { page, advanceUntil, hasStatus } = await openDisplay();
  await expectSavedText(page, 'Maria S.');

  faultProxy.setFault('drop');
  await page.reload();

  await expect(page.getByTestId('waiting-ticket')).toContainText('Maria S.');
  await advanceUntil(() => hasStatus('offline'));
  await expect(page.getByText(OFFLINE_TEXT)).toBeVisible();
});

test('a restart in the middle of three calls plays the two that had not started', async ({
  organisation,
  openDisplay,
}) => {
  await updateStoredDocument('unitSettings', organisation.unit.id, { overlay_seconds: 30 });
  const display = await openDisplay();
  for (let index = 0; index < 3; index += 1) await display.storeCall();
  await expectSavedText(display.page, '"last_event_sequence":1');

  await updateStoredDocument('unitSettings', organisation.unit.id, { overlay_seconds: 5 });
  await display.page.reload();
  await waitUntilLive(display.page);

  await expectSpokenCodes(display, ['C2', 'C3']);
});

for (const [description, deviceClockOffsetMs] of [
  ['an hour fast', HOUR_MS],
  ['three days slow', -3 * DAY_MS],
]) {
  test(`calls and waiting minutes are right with the clock ${description}`, async ({ organisation, openDisplay }) => {
    const display = await openDisplay({ deviceClockOffsetMs });
    await display.page.reload();
    await waitUntilLive(display.page);

    await seedWaitingTickets(organisation, [{ waitedMinutes: 7.2 }]);

    await expect(display.page.getByTestId('waiting-ticket').getByText('7 min', { exact: true })).toBeVisible();
    await expectSpokenCodes(display, [await display.storeCall()]);
  });
}

test('SQLite holds no customer name after Sign out', async ({ organisation, openDisplay }) => {
  await seedWaitingTickets(organisation, [{ customer_name: 'Maria Santos' }]);
  const { page, remote } = await openDisplay();
  await expectSavedText(page, 'Maria');

  await remote.pressMenu();
  await remote.selectControl('Sign out');
  await remote.expectFocus('Cancel');
  await remote.selectControl('Sign out');

  await expectSavedText(page, 'Maria', false);
});
