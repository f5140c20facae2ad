import { AppError } from '@/domain/app-error';

import { advanceTime, createDisplayHarness, startDisplay } from '../../../tests/support/display-harness';

const getConnection = (display) => display.getState().connection;

/** Returns the list that receives the seconds between each health check and the one before. */
function recordCheckIntervals({ database }) {
  const intervalsSeconds = [];
  const { checkHealth } = database;
  let previousMs = Date.now();
  database.checkHealth = (unitId) => {
    intervalsSeconds.push((Date.now() - previousMs) / 1000);
    previousMs = Date.now();
    return checkHealth(unitId);
  };
  return intervalsSeconds;
}

test('is live once every listener has a snapshot', async () => {
  expect(getConnection(await startDisplay())).toBe('live');
});

test('makes five requests a minute while idle', async () => {
  const display = await startDisplay();
  const intervalsSeconds = recordCheckIntervals(display);
  display.functions.callFunction.mockClear();
  await advanceTime(60_000);

  expect(intervalsSeconds).toEqual([15, 15, 15, 15]);
  expect(display.functions.callFunction).toHaveBeenCalledTimes(1);
  expect(display.auth.refreshIdToken).not.toHaveBeenCalled();
});

test('retries after 2, 4, 8, 16 and 32 s, then every 60 s', async () => {
  const display = await startDisplay();
  const intervalsSeconds = recordCheckIntervals(display);
  display.database.setOnline(false);
  await advanceTime(260_000);

  expect(intervalsSeconds).toEqual([15, 2, 4, 8, 16, 32, 60, 60, 60]);
});

test('is reconnecting until the retry after 32 s fails, then offline', async () => {
  const display = await startDisplay();
  display.database.setOnline(false);
  await advanceTime(76_999);
  expect(getConnection(display)).toBe('reconnecting');

  await advanceTime(1);
  expect(getConnection(display)).toBe('offline');
});

test('is reconnecting within 25 s of dropped packets', async () => {
  const display = await startDisplay();
  display.database.dropPackets();
  await advanceTime(25_000);

  expect(getConnection(display)).toBe('reconnecting');
});

test('starts the backoff again after a recovery', async () => {
  const display = await startDisplay();
  display.database.setOnline(false);
  await advanceTime(77_000);
  display.database.setOnline(true);
  await advanceTime(60_000);
  const intervalsSeconds = recordCheckIntervals(display);
  display.database.setOnline(false);
  await advanceTime(21_000);

  expect(intervalsSeconds).toEqual([15, 2, 4]);
});

test('is offline after a start with no network, and live 2 s later if the network has come up', async () => {
  const display = await createDisplayHarness();
  display.database.setOnline(false);
  await display.startRuntime();
  expect(getConnection(display)).toBe('offline');

  display.database.setOnline(true);
  await advanceTime(2_000);
  expect(getConnection(display)).toBe('live');
});

test('reconnects at once on resume, even with a check in flight', async () => {
  const display = await startDisplay();
  display.database.dropPackets();
  await advanceTime(16_000);
  display.makeCall('A1');
  display.database.setOnline(true);
  display.device.emitResume();
  await advanceTime(0);
  expect(display.announcedCodes).toEqual(['A1']);

  await advanceTime(5_000);
  expect(getConnection(display)).toBe('live');
});

test('restarts stalled listeners 2 s after a check finds a newer revision', async () => {
  const display = await startDisplay();
  display.database.stallListeners();
  display.makeCall('A1');
  await advanceTime(16_999);
  expect(display.announcedCodes).toEqual([]);

  await advanceTime(1);
  expect(display.announcedCodes).toEqual(['A1']);
});

test('recovers from a listener error after 2 s', async () => {
  const display = await startDisplay();
  display.database.failListeners('callEvents', new AppError('unknown', 'Listener failed'));
  display.database.failListeners('tickets', new AppError('unknown', 'Listener failed'));
  display.makeCall('A1');
  expect(getConnection(display)).toBe('reconnecting');

  await advanceTime(2_000);
  expect(display.getState()).toMatchObject({ connection: 'live', currentAnnouncement: { title: 'A1' } });
});

test('goes offline when health checks pass and a listener never answers', async () => {
  const display = await createDisplayHarness();
  display.database.watchQuery = () => () => {};
  await display.startRuntime();
  await advanceTime(130_000);

  expect(getConnection(display)).toBe('offline');
});

test('announces calls while only the health check fails', async () => {
  const display = await startDisplay();
  display.database.checkHealth = () => Promise.reject(new AppError('network', 'Check failed'));
  await advanceTime(100_000);
  display.makeCall('A1');

  expect(display.announcedCodes).toEqual(['A1']);
});

test('refreshes the token after a failed check', async () => {
  const display = await startDisplay();
  display.database.setOnline(false);
  await advanceTime(15_000);

  expect(display.auth.refreshIdToken).toHaveBeenCalled();
});

test('leaves no listener and no timer when it stops', async () => {
  const display = await startDisplay();
  display.makeCall('A1');
  await advanceTime(1_000);
  display.stopRuntime();
  await advanceTime(0);

  expect([display.database.getListenerCount(), jest.getTimerCount()]).toEqual([0, 0]);
});
