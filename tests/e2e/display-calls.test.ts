import { setTimeout as delay } from 'node:timers/promises';

import { test } from '../support/display-fixtures';
import { openLiveDisplay, skipOverlay, waitUntilLive } from '../support/display-page';
import { expect } from '../support/e2e-fixtures';
import { addTicket, callNewTicket, callTicket } from '../support/queue-actions';
import { seedCalls } from '../support/seed-display';
import { getSpokenTexts } from '../support/speech-recorder';
import { readStoredDocuments, updateStoredDocument } from '../support/test-organisation';

const CALL_INTERVAL_MS = 200;

function updateUnitSettings(organisation, fields) {
  return updateStoredDocument('unitSettings', organisation.unit.id, fields);
}

async function expectSpokenTexts(page, expectedTexts) {
  await expect.poll(() => getSpokenTexts(page)).toEqual(expectedTexts);
}

async function expectOverlaysInOrder(page, codes) {
  for (const [index, code] of codes.entries()) {
    await expect(page.getByTestId('overlay-title')).toHaveText(code);
    await skipOverlay(page, index + 1);
  }
  await expect(page.getByTestId('call-overlay')).toBeHidden();
  await expectSpokenTexts(
    page,
    codes.map((code) => `${[...code].join('-')}, please go to Room 01`),
  );
}

async function expectOverlayToFlash(page) {
  const getOpacity = () => page.getByTestId('overlay-frame').evaluate((frame) => getComputedStyle(frame).opacity);
  // The default interval grows to the flash period, at which every sample would see the same step.
  for (const opacity of ['0', '1']) await expect.poll(getOpacity, { intervals: [100] }).toBe(opacity);
}

test('acceptance 4: a new ticket appears in the waiting queue within 2 s', async ({ organisation, openTv }) => {
  const { page } = await openLiveDisplay(openTv, organisation);
  await expect(page.getByText('No one is waiting')).toBeVisible();

  await addTicket(organisation, { code: 'XPTO1' });

  await expect(page.getByTestId('waiting-ticket')).toContainText('XPTO1', { timeout: 2_000 });
});

test('acceptance 5: a call in code mode is shown, spelled and listed', async ({ organisation, openTv }) => {
  await updateUnitSettings(organisation, { call_mode: 'code', phrase_template: 'Ticket: {code}, please go to {room}' });
  const ticket = await addTicket(organisation, { code: 'XPTO1', customer_name: 'Maria Santos' });
  const { page } = await openLiveDisplay(openTv, organisation);
  await expect(page.getByTestId('waiting-ticket')).toContainText('XPTO1');

  await callTicket(organisation, ticket.ticket_id, organisation.room2);

  await expect(page.getByTestId('overlay-title')).toHaveText('XPTO1');
  await expect(page.getByTestId('overlay-room')).toHaveText('ROOM 02');
  await expectOverlayToFlash(page);
  await expectSpokenTexts(page, ['Ticket: X-P-T-O-1, please go to Room 02']);
  await skipOverlay(page, 1);
  await expect(page.getByTestId('waiting-ticket')).toHaveCount(0);
  await expect(page.getByTestId('recent-call').first()).toContainText(/XPTO1.*Room 02/);
});

test('acceptance 6: a ticket without a name is called by its code', async ({ organisation, openTv }) => {
  const { page } = await openLiveDisplay(openTv, organisation);

  await callNewTicket(organisation, { code: 'B7' });

  await expectSpokenTexts(page, ['B-7, please go to Room 01']);
});

test('acceptance 7: two calls together play in sequence', async ({ organisation, openTv }) => {
  const tickets = [await addTicket(organisation), await addTicket(organisation)];
  const { page } = await openLiveDisplay(openTv, organisation);

  await Promise.all(tickets.map((ticket) => callTicket(organisation, ticket.ticket_id)));

  const calls = await readStoredDocuments('callEvents', organisation.id);
  const codes = calls.sort((first, second) => first.sequence - second.sequence).map((call) => call.ticket_code);
  await expect(page.getByTestId('pending-calls')).toContainText(codes[1]);
  await expectOverlaysInOrder(page, codes);
});

test('five calls 200 ms apart each get an overlay and speech, in order', async ({ organisation, openTv }) => {
  const codes = ['B1', 'B2', 'B3', 'B4', 'B5'];
  const { page } = await openLiveDisplay(openTv, organisation);

  for (const [index, code] of codes.entries()) {
    await Promise.all([seedCalls(organisation, [{ sequence: index + 1, ticket_code: code }]), delay(CALL_INTERVAL_MS)]);
  }

  await expectOverlaysInOrder(page, codes);
});

test('a restart repeats no call', async ({ organisation, openTv }) => {
  const { page } = await openLiveDisplay(openTv, organisation);
  await callNewTicket(organisation);
  await skipOverlay(page, 1);

  await page.reload();
  await waitUntilLive(page);
  await callNewTicket(organisation);

  await expectSpokenTexts(page, ['A-0-2, please go to Room 01']);
});

test('a silent speech engine gives the badge, and the next call plays', async ({ organisation, openTv }) => {
  const { page } = await openLiveDisplay(openTv, organisation);
  await page.evaluate(() => (window.speechRecorder.mode = 'silent'));
  await callNewTicket(organisation);
  await callNewTicket(organisation);
  await expectSpokenTexts(page, ['A-0-1, please go to Room 01']);

  await page.clock.fastForward(30_000);

  await expect(page.getByTestId('overlay-title')).toHaveText('A02');
  await expect(page.getByText('audio unavailable').last()).toBeVisible();
});

test('"Ticket only" shows and speaks no name', async ({ organisation, openTv }) => {
  await addTicket(organisation, { customer_name: 'Daniel Okafor' });
  const { page, remote } = await openLiveDisplay(openTv, organisation);
  await remote.pressMenu();
  await remote.focusControl('Name privacy');
  await remote.pressArrow('right');
  await remote.pressBack();

  await callNewTicket(organisation, { customer_name: 'Maria Santos' });

  await expectSpokenTexts(page, ['A-0-2, please go to Room 01']);
  await expect(page.locator('body')).not.toContainText(/Maria|Daniel/i);
});

test('a changed template, name visibility and unit name reach an open TV', async ({ organisation, openTv }) => {
  await addTicket(organisation, { customer_name: 'Daniel Okafor' });
  const { page } = await openLiveDisplay(openTv, organisation);
  await expect(page.getByText('Daniel O.')).toBeVisible();

  await updateUnitSettings(organisation, {
    phrase_template: '{room} is ready for {name}',
    max_name_visibility: 'code',
  });
  await updateStoredDocument('units', organisation.unit.id, { name: 'Harbour Clinic' });

  await expect(page.getByRole('heading', { name: 'Harbour Clinic' })).toBeVisible();
  await expect(page.getByText('Daniel O.')).toBeHidden();
  await callNewTicket(organisation, { customer_name: 'Maria Santos' });
  await expectSpokenTexts(page, ['Room 01 is ready for A-0-2']);
});
