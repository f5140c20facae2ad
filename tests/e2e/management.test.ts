import { HEARTBEAT_INTERVAL_MS } from '@/domain/display-heartbeat';

import { getField, pressButton } from '../support/auth-flows';
import { openLiveDisplay } from '../support/display-page';
import { expect, test, VIEWPORTS } from '../support/e2e-fixtures';
import { readStoredDocument, readStoredDocuments } from '../support/test-organisation';
import { warmFunctionsBeforeAll } from '../support/warm-functions';

const MAX_TAB_STOP_COUNT = 40;

warmFunctionsBeforeAll(['saveUnitSettings', 'saveServicePoint', 'removeDisplay', 'recordDisplayHeartbeat']);

function openManage(openPhone, organisation, path = '') {
  return openPhone({ user: organisation.admin, path: `/manage${path}`, viewport: VIEWPORTS.desktop });
}

async function focusWithTab(page, locator) {
  await expect(locator).toBeVisible();
  for (let stopIndex = 0; stopIndex < MAX_TAB_STOP_COUNT; stopIndex += 1) {
    if (await locator.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(locator).toBeFocused();
}

async function pressWithKeyboard(page, role, name) {
  await focusWithTab(page, page.getByRole(role, { name }));
  await page.keyboard.press('Enter');
}

test('every Manage route survives a reload and has a working Back', async ({ organisation, openPhone }) => {
  const unitPath = `/units/${organisation.unit.id}`;
  const headingsByPath = {
    '/units/new': 'New unit',
    [unitPath]: 'Test Clinic',
    [`${unitPath}/details`]: 'Unit details',
    [`${unitPath}/rooms`]: 'Rooms and counters',
    [`${unitPath}/calls`]: 'Calls and voice',
    [`${unitPath}/screen`]: 'Screen',
    '/tvs': 'TVs',
    '/team': 'Team',
    '/privacy': 'Privacy',
  };
  const page = await openManage(openPhone, organisation);
  await expect(page.getByText('Getting started')).toBeVisible();

  for (const [path, heading] of Object.entries(headingsByPath)) {
    await page.goto(new URL(`/manage${path}`, page.url()).href);
    await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await pressButton(page, 'Back');
    await expect(page.getByText('Getting started')).toBeVisible();
  }
});

test('two tabs save different settings without overwriting each other', async ({ organisation, openPhone }) => {
  const firstTab = await openManage(openPhone, organisation, `/units/${organisation.unit.id}/calls`);
  await getField(firstTab, 'Spoken phrase').fill('{code} to { Room }');
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(new URL(new URL(firstTab.url()).pathname, firstTab.url()).href);

  await secondTab.getByRole('radio', { name: 'Ticket code' }).click();
  await pressButton(secondTab, 'Save');
  await expect(firstTab.getByRole('radio', { name: 'Ticket code' })).toBeChecked();
  await pressButton(firstTab, 'Save');

  await expect
    .poll(() => readStoredDocument('unitSettings', organisation.unit.id))
    .toMatchObject({ call_mode: 'code', phrase_template: '{code} to {room}' });
});

test('a counter can be added by keyboard alone', async ({ organisation, openPhone }) => {
  const page = await openPhone({ user: organisation.admin, viewport: VIEWPORTS.desktop });

  await pressWithKeyboard(page, 'tab', 'Manage');
  await pressWithKeyboard(page, 'button', /^Test Clinic/);
  await pressWithKeyboard(page, 'button', 'Rooms and counters');
  await pressWithKeyboard(page, 'button', 'Add room or counter');
  await expect(getField(page, 'Name')).toBeFocused();
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.type('Front desk');
  await pressWithKeyboard(page, 'radio', 'Counter');
  await pressWithKeyboard(page, 'button', 'Save');

  await expect
    .poll(() => readStoredDocuments('servicePoints', organisation.id))
    .toContainEqual(expect.objectContaining({ label: 'Front desk', kind: 'counter' }));
});

test.describe("the browser's Back with an unsaved edit", () => {
  async function goBackWithEdit(openPhone, organisation) {
    const page = await openManage(openPhone, organisation);
    await page.getByRole('button', { name: /^Test Clinic/ }).click();
    await page.getByRole('button', { name: 'Calls and voice' }).click();
    await getField(page, 'Spoken phrase').fill('{code} {room}');
    await expect(page.getByText('13 / 200')).toBeVisible();
    // `page.goBack` would wait for a navigation that the app cancels.
    await page.evaluate(() => history.back());
    return page;
  }

  test('keeps the edit and the URL after Keep editing', async ({ organisation, openPhone }) => {
    const page = await goBackWithEdit(openPhone, organisation);

    await pressButton(page, 'Keep editing');

    await expect(getField(page, 'Spoken phrase')).toHaveValue('{code} {room}');
    await expect(page).toHaveURL(/\/calls$/);
  });

  test('continues after Discard', async ({ organisation, openPhone }) => {
    const page = await goBackWithEdit(openPhone, organisation);

    await pressButton(page, 'Discard');

    await expect(page.getByRole('heading', { name: 'Test Clinic' })).toBeVisible();
  });
});

test('a removed TV that has a password returns to Sign-in', async ({ organisation, openPhone, openTv }) => {
  const [{ page: tv }, page] = await Promise.all([
    openLiveDisplay(openTv, organisation),
    openManage(openPhone, organisation, '/tvs'),
  ]);
  await pressButton(page, `Remove ${organisation.display.email}`);
  await pressButton(page, 'Remove TV');
  await expect(page.getByText('No TVs yet')).toBeVisible();

  await tv.clock.fastForward(HEARTBEAT_INTERVAL_MS);

  await expect(tv).toHaveURL(/\/sign-in$/);
});
