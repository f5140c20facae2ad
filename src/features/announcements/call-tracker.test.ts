import { advanceTime, buildCodes, createDisplayHarness, startDisplay } from '../../../tests/support/display-harness';
import { UNIT_ID } from '../../../tests/support/fake-services';

async function reconnectDisplay(display) {
  display.database.setOnline(true);
  display.device.emitResume();
  await advanceTime(0);
}

test('lists the calls of the first start without announcing them', async () => {
  const display = await createDisplayHarness();
  display.makeCall('A1');
  await display.startRuntime();

  expect(display.getRecentCodes()).toEqual(['A1']);
  expect(display.announcedCodes).toEqual([]);
});

test('does not announce a duplicate snapshot', async () => {
  const display = await startDisplay();
  display.makeCall('A1');
  display.database.resendSnapshots();
  await advanceTime(30_000);

  expect(display.getSpokenTexts()).toHaveLength(1);
});

test('repeats no call after a restart', async () => {
  const display = await startDisplay();
  display.makeCall('A1');
  await advanceTime(1_000);
  await display.startRuntime();
  await advanceTime(30_000);

  expect(display.announcedCodes).toEqual(['A1']);
});

test('plays the two calls that had not started after a restart in the middle of three', async () => {
  const display = await startDisplay();
  buildCodes(3).forEach((code) => display.makeCall(code));
  await advanceTime(3_000);
  await display.startRuntime();
  await advanceTime(30_000);

  expect(display.announcedCodes).toEqual(['C1', 'C2', 'C3']);
});

test('announces the first call ever if it is made while the display restarts', async () => {
  const display = await startDisplay();
  display.stopRuntime();
  display.makeCall('A1');
  await display.startRuntime();

  expect(display.announcedCodes).toEqual(['A1']);
});

test('announces 12 calls made during a 30 s outage once each, in order', async () => {
  const display = await startDisplay();
  display.database.dropPackets();
  for (const code of buildCodes(12)) {
    display.makeCall(code);
    await advanceTime(2_500);
  }
  display.database.setOnline(true);
  await advanceTime(180_000);

  expect(display.announcedCodes).toEqual(buildCodes(12));
});

test('announces a backlog that exceeds the listener limit, although playing it takes over 2 minutes', async () => {
  const display = await startDisplay();
  display.database.setOnline(false);
  for (const code of buildCodes(120)) {
    display.makeCall(code);
    await advanceTime(100);
  }
  await reconnectDisplay(display);
  await advanceTime(120 * 10_000);

  expect(display.announcedCodes).toEqual(buildCodes(120));
});

test.each([
  [119, ['A1']],
  [121, []],
])('lists a missed call that is %i s old and announces %j', async (ageSeconds, expectedCodes) => {
  const display = await startDisplay();
  display.database.dropPackets();
  display.makeCall('A1');
  await advanceTime(ageSeconds * 1000);
  await reconnectDisplay(display);

  expect(display.getRecentCodes()).toEqual(['A1']);
  expect(display.announcedCodes).toEqual(expectedCodes);
});

test('announces new calls after a database restore has reset the sequence', async () => {
  const display = await startDisplay();
  buildCodes(3).forEach((code) => display.makeCall(code));
  await advanceTime(30_000);
  buildCodes(3).forEach((code) => display.database.deleteDocument('callEvents', `call-${code}`));
  display.database.saveDocument('queueStates', { id: UNIT_ID, call_sequence: 0 });
  display.makeCall('R1');
  display.makeCall('R2');
  await advanceTime(30_000);

  expect(display.announcedCodes).toEqual(['C1', 'C2', 'C3', 'R1', 'R2']);
});
