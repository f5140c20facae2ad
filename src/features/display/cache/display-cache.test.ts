import { DAY_MS } from '@/domain/unit-time';
import { getSessionStore } from '@/features/auth/session-store';
import { getDeviceConfigStore } from '@/features/display-settings/device-config-store';

import { advanceTime, createDisplayHarness, startDisplay } from '../../../../tests/support/display-harness';
import { UNIT_ID } from '../../../../tests/support/fake-services';
import { readNewsItems, saveNewsItems } from './news-cache';
import { selectDisplayUnit } from './select-display-unit';

async function fillDisplay(display) {
  display.addTicket('A1', 'Maria Santos');
  display.makeCall('B1', 'Maria Costa');
  await advanceTime(0);
  return display;
}

async function restartOffline(display) {
  display.database.dropPackets();
  await display.startRuntime();
  return display.getState();
}

test('a restart with packets dropped shows the saved data before any request ends', async () => {
  const display = await fillDisplay(await startDisplay());

  expect(await restartOffline(display)).toMatchObject({
    hasData: true,
    unit: { name: 'Riverside Clinic' },
    waitingTickets: [{ code: 'A1', customer_name: 'Maria S.' }],
    recentCalls: [{ ticket_code: 'B1' }],
  });
});

test('a restart keeps the time at which the data was last confirmed', async () => {
  const display = await fillDisplay(await startDisplay());
  await advanceTime(600_000);
  const confirmedAtMs = Date.now();
  display.database.setOnline(false);
  await advanceTime(600_000);

  expect((await restartOffline(display)).lastUpdatedAtMs).toBe(confirmedAtMs);
});

test('saved calls of an earlier day are not shown', async () => {
  const display = await fillDisplay(await startDisplay());
  display.stopRuntime();
  await advanceTime(DAY_MS);

  expect(await restartOffline(display)).toMatchObject({ hasData: true, recentCalls: [] });
});

test('the file holds names only as the screen shows them', async () => {
  const fileText = await (await fillDisplay(await startDisplay())).sqlite.readFileText();

  expect(fileText).toContain('Maria S.');
  expect(fileText).not.toMatch(/Santos|Costa/);
});

test.each([
  ['Sign out', (services) => getSessionStore(services).signOut()],
  ['Change unit', (services) => selectDisplayUnit(services, 'unit-2')],
])('%s erases every name, and a late snapshot restores none', async (_action, eraseData) => {
  const display = await fillDisplay(await startDisplay());
  display.addTicket('A2', 'Maria Lopes');
  void eraseData(display.services);
  display.makeCall('B2', 'Maria Alves');
  await advanceTime(0);
  display.stopRuntime();

  expect(await display.sqlite.readFileText()).not.toContain('Maria');
});

test('selecting the same unit again keeps the cache', async () => {
  const display = await fillDisplay(await startDisplay());
  selectDisplayUnit(display.services, UNIT_ID);

  expect((await restartOffline(display)).hasData).toBe(true);
});

describe.each([
  ['corrupt', (sqlite) => sqlite.corruptFile()],
  ['from a newer release', (sqlite) => sqlite.runTask((database) => database.execAsync('PRAGMA user_version = 99'))],
])('a file that is %s', (_description, prepareFile) => {
  async function startWithFile() {
    const display = await createDisplayHarness({ deviceConfig: { volume: 30 } });
    await prepareFile(display.sqlite);
    await display.startRuntime();
    return display;
  }

  test('costs neither the session nor the settings', async () => {
    const { services } = await startWithFile();

    expect(getSessionStore(services).getState().status).toBe('signed_in');
    expect(getDeviceConfigStore(services).getState()).toMatchObject({ unit_id: UNIT_ID, volume: 30 });
  });

  test('is replaced by a working cache', async () => {
    const display = await fillDisplay(await startWithFile());

    expect((await restartOffline(display)).waitingTickets).toHaveLength(1);
  });
});

test('a purged file repeats no call', async () => {
  const display = await fillDisplay(await startDisplay());
  display.stopRuntime();
  await display.sqlite.deleteDatabase();
  await display.startRuntime();
  await advanceTime(30_000);

  expect(display.announcedCodes).toEqual(['B1']);
});

test('a database that never answers does not stop calls', async () => {
  const display = await createDisplayHarness();
  display.sqlite.runTask = () => new Promise(() => {});
  await display.startRuntime();
  await advanceTime(10_000);
  display.makeCall('A1');

  expect(display.announcedCodes).toEqual(['A1']);
});

test('saved news items replace the previous ones', async () => {
  const { services } = await createDisplayHarness();
  const buildItem = (id) => ({ id, title: "It's a headline", source: 'News', published_at: 1, fetched_at: 2 });
  await saveNewsItems(services, [buildItem('old')]);
  await saveNewsItems(services, [buildItem('new')]);

  expect(await readNewsItems(services)).toEqual([buildItem('new')]);
});
