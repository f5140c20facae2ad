import { AppError } from '@/domain/app-error';
import { HOUR_MS } from '@/domain/unit-time';
import { getSessionStore } from '@/features/auth/session-store';
import { getDeviceConfigStore } from '@/features/display-settings/device-config-store';

import { advanceTime, buildCodes, createDisplayHarness, startDisplay } from '../../../../tests/support/display-harness';
import { UNIT_ID } from '../../../../tests/support/fake-services';

const getHeartbeats = (display) => display.functions.callFunction.mock.calls.map(([, input]) => input);

describe('the lists', () => {
  test('hold 12 of 30 waiting tickets, and the count', async () => {
    const display = await startDisplay();
    buildCodes(30).forEach((code) => display.addTicket(code));

    expect(display.getState().waitingTickets.map(({ code }) => code)).toEqual(buildCodes(12));
    expect(display.getState().waitingCount).toBe(30);
  });

  test('hold neither the priority nor the assistance flag of a ticket', async () => {
    const display = await startDisplay();
    display.addTicket('A1');

    expect(Object.keys(display.getState().waitingTickets[0])).toEqual(['id', 'code', 'customer_name', 'created_at']);
  });

  test('hold the newest 8 calls, newest first', async () => {
    const display = await startDisplay();
    buildCodes(10).forEach((code) => display.makeCall(code));

    expect(display.getRecentCodes()).toEqual(buildCodes(10).reverse().slice(0, 8));
  });

  test('keep the identity of what has not changed', async () => {
    const display = await startDisplay();
    display.addTicket('A1', 'Maria Santos');
    display.makeCall('B1');
    const previous = display.getState();
    display.addTicket('A2');

    expect(display.getState().waitingTickets[0]).toBe(previous.waitingTickets[0]);
    expect(display.getState().recentCalls).toBe(previous.recentCalls);
  });
});

describe('privacy', () => {
  async function startWithNames() {
    const display = await startDisplay({ deviceConfig: { privacy: 'full' } });
    display.addTicket('A1', 'Maria Santos');
    display.makeCall('B1', 'Maria Costa');
    display.makeCall('B2', 'Maria Lopes');
    return display;
  }

  test('shows full names everywhere but in the waiting queue', async () => {
    expect((await startWithNames()).getState()).toMatchObject({
      waitingTickets: [{ customer_name: 'Maria S.' }],
      recentCalls: [{ customer_name: 'Maria Lopes' }, { customer_name: 'Maria Costa' }],
      currentAnnouncement: { title: 'MARIA COSTA' },
    });
  });

  describe.each([
    ['the display', (display) => display.updateConfig({ privacy: 'code' })],
    ['the unit', (display) => display.saveSettings({ max_name_visibility: 'code' })],
  ])('when %s changes to ticket only', (_owner, hideNames) => {
    test('no name stays on screen', async () => {
      const display = await startWithNames();
      hideNames(display);

      expect(JSON.stringify(display.getState())).not.toMatch(/maria/i);
    });

    test('no name is spoken', async () => {
      const display = await startWithNames();
      hideNames(display);
      await advanceTime(20_000);

      expect(display.getSpokenTexts()).toEqual(['B-1, please go to Room 01', 'B-2, please go to Room 01']);
    });

    test('no name stays in the cache file', async () => {
      const display = await startWithNames();
      await advanceTime(0);
      expect(await display.sqlite.readFileText()).toContain('Maria');
      hideNames(display);
      await advanceTime(0);

      expect(await display.sqlite.readFileText()).not.toContain('Maria');
    });
  });
});

describe.each([
  ['an ordinary night', 'Europe/Lisbon', '2027-01-13T00:00:00Z'],
  ['the end of a 23-hour day', 'Europe/Lisbon', '2027-03-28T23:00:00Z'],
  ['the end of a 25-hour day', 'America/New_York', '2027-11-08T05:00:00Z'],
  ['a night whose clocks skip midnight', 'America/Santiago', '2027-09-05T04:00:00Z'],
])('at midnight on %s', (_description, timezone, midnight) => {
  async function startBeforeMidnight(leadMs) {
    const display = await createDisplayHarness({ serverTime: Date.parse(midnight) - leadMs });
    display.database.saveDocument('units', { id: UNIT_ID, timezone });
    await display.startRuntime();
    return display;
  }

  test('the recent calls empty', async () => {
    const display = await startBeforeMidnight(100_000);
    display.makeCall('A1');
    await advanceTime(99_999);
    expect(display.getRecentCodes()).toEqual(['A1']);

    await advanceTime(1);
    expect(display.getRecentCodes()).toEqual([]);
  });

  test('a call made at 23:59:59 that arrives the next day is announced', async () => {
    const display = await startBeforeMidnight(1_000);
    display.database.dropPackets();
    display.makeCall('A1');
    await advanceTime(30_000);
    display.database.setOnline(true);
    await advanceTime(30_000);

    expect(display.announcedCodes).toEqual(['A1']);
  });

  test('the call listener moves to the new day', async () => {
    const display = await startBeforeMidnight(1_000);
    const watchQuery = jest.spyOn(display.database, 'watchQuery');
    await advanceTime(1_000);

    expect(watchQuery.mock.calls.map(([query]) => query.filters[1])).toEqual([
      ['created_at', '>=', Date.parse(midnight) - 120_000],
    ]);
  });
});

describe('the heartbeat', () => {
  test('keeps its device id across a restart', async () => {
    const display = await startDisplay();
    await display.startRuntime();
    const [first, second] = getHeartbeats(display);

    expect(second).toEqual({ device_id: first.device_id, unit_id: UNIT_ID, has_audio: true });
  });

  test('reports that audio is unavailable', async () => {
    const display = await startDisplay();
    display.speech.speakText.mockRejectedValue(new Error('No voice'));
    display.makeCall('A1');
    await advanceTime(60_000);

    expect(getHeartbeats(display).at(-1).has_audio).toBe(false);
  });

  test('affects neither calls nor the connection when Cloud Functions are down', async () => {
    const display = await startDisplay();
    delete display.functions.handlers.recordDisplayHeartbeat;
    await advanceTime(300_000);
    display.makeCall('A1');

    expect(display.getState()).toMatchObject({ connection: 'live', currentAnnouncement: { title: 'A1' } });
  });

  test('signs out a display that an admin has removed', async () => {
    const display = await startDisplay();
    display.functions.handlers.recordDisplayHeartbeat = () => ({ is_removed: true });
    await advanceTime(60_000);

    expect(getSessionStore(display.services).getState().status).toBe('signed_out');
  });
});

describe('a staff preview', () => {
  test('announces calls with no heartbeat and no cache', async () => {
    const display = await createDisplayHarness();
    const runTask = jest.spyOn(display.sqlite, 'runTask');
    await display.startRuntime({ isPreview: true });
    display.makeCall('A1');
    await advanceTime(HOUR_MS);

    expect(display.announcedCodes).toEqual(['A1']);
    expect(getHeartbeats(display)).toEqual([]);
    expect(runTask).not.toHaveBeenCalled();
  });
});

describe('a permission refusal', () => {
  async function refuseUnitListener(display) {
    display.database.failListeners('units', new AppError('permission_denied', 'Refused'));
    await advanceTime(0);
    return getDeviceConfigStore(display.services).getState().unit_id;
  }

  test('forgets a unit that no longer exists', async () => {
    const display = await startDisplay();
    display.database.deleteDocument('units', UNIT_ID);

    expect(await refuseUnitListener(display)).toBeNull();
  });

  test('keeps a unit that still exists', async () => {
    expect(await refuseUnitListener(await startDisplay())).toBe(UNIT_ID);
  });
});
