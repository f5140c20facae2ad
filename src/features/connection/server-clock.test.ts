import { DAY_MS, getElapsedMinutes, HOUR_MS, MINUTE_MS } from '@/domain/unit-time';

import { advanceTime, createDisplayHarness, startDisplay } from '../../../tests/support/display-harness';
import { getServerClock } from './server-clock';

const setDeviceClock = (display, offsetMs) => jest.setSystemTime(display.getServerNowMs() + offsetMs);

function getWaitingMinutes(display) {
  const [ticket] = display.getState().waitingTickets;
  return getElapsedMinutes(ticket.created_at, getServerClock(display.services).getNowMs());
}

describe.each([
  ['an hour fast', HOUR_MS],
  ['three days slow', -3 * DAY_MS],
])('with the device clock %s', (_description, offsetMs) => {
  async function startWithWrongClock() {
    const display = await createDisplayHarness();
    setDeviceClock(display, offsetMs);
    await display.startRuntime();
    return display;
  }

  test('a fresh call is spoken', async () => {
    const display = await startWithWrongClock();
    display.makeCall('A1');
    await advanceTime(1_000);

    expect(display.getSpokenTexts()).toEqual(['A-1, please go to Room 01']);
  });

  test('waiting minutes are right', async () => {
    const display = await startWithWrongClock();
    display.addTicket('A1');
    await advanceTime(7 * MINUTE_MS);

    expect(getWaitingMinutes(display)).toBe(7);
  });

  test('waiting minutes are right after a restart with no network', async () => {
    const display = await startWithWrongClock();
    display.addTicket('A1');
    await advanceTime(7 * MINUTE_MS);
    display.database.dropPackets();
    await display.startRuntime();

    expect(getWaitingMinutes(display)).toBe(7);
  });

  test('a fresh call is announced straight after the restart that changed the clock', async () => {
    const display = await startDisplay();
    display.stopRuntime();
    display.makeCall('A1');
    setDeviceClock(display, offsetMs);
    await display.startRuntime();

    expect(display.announcedCodes).toEqual(['A1']);
  });

  test('a fresh call is announced straight after the clock corrects itself', async () => {
    const display = await startWithWrongClock();
    setDeviceClock(display, 0);
    display.makeCall('A1');
    await advanceTime(0);

    expect(display.announcedCodes).toEqual(['A1']);
  });
});

test('an old call is not announced when standby has paused the monotonic clock', async () => {
  const display = await startDisplay();
  display.database.setOnline(false);
  display.makeCall('A1');
  jest.setSystemTime(Date.now() + HOUR_MS);
  display.database.setServerClock(Date.now);
  display.database.setOnline(true);
  await advanceTime(0);

  expect(display.getRecentCodes()).toEqual(['A1']);
  expect(display.announcedCodes).toEqual([]);
});
