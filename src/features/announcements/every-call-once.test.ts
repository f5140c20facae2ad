import fc from 'fast-check';

import { advanceTime, startDisplay } from '../../../tests/support/display-harness';
import { MAX_CALL_AGE_MS } from './call-cursor';

const SPEECH_ENGINES = {
  working: async () => {},
  failing: () => Promise.reject(new Error('Speech failed')),
  silent: () => new Promise(() => {}),
};

const buildStep = (type, value = fc.constant(null)) => fc.record({ type: fc.constant(type), value });

const stepArbitrary = fc.oneof(
  { weight: 4, arbitrary: buildStep('makeCalls', fc.integer({ min: 1, max: 5 })) },
  { weight: 4, arbitrary: buildStep('wait', fc.constantFrom(1, 200, 4_000, 11_000, 45_000, 125_000)) },
  { weight: 2, arbitrary: buildStep('restoreNetwork') },
  buildStep('resendSnapshots'),
  buildStep('breakNetwork', fc.constantFrom('offline', 'drop', 'stall')),
  buildStep('restart'),
  buildStep('resume'),
  buildStep('setSpeechEngine', fc.constantFrom(...Object.keys(SPEECH_ENGINES))),
  buildStep('setDeviceClock', fc.constantFrom(3_600_000, -3 * 86_400_000, 0)),
);

/** Runs `steps`, lets the display recover, and returns each call with the age at which the last run received it. */
async function runScenario(serverTime, steps) {
  const display = await startDisplay({ serverTime });
  const { database } = display;
  const calls = [];
  let arrivalAgesMs = new Map();

  const { watchQuery } = database;
  database.watchQuery = (query, observer) =>
    watchQuery(query, {
      ...observer,
      onNext(documents) {
        for (const { ticket_code: code, created_at: createdAtMs } of documents) {
          if (!arrivalAgesMs.has(code)) arrivalAgesMs.set(code, display.getServerNowMs() - createdAtMs);
        }
        observer.onNext(documents);
      },
    });
  await display.startRuntime();

  const actions = {
    async makeCalls(count) {
      for (let index = 0; index < count; index += 1) {
        const code = `C${calls.length + 1}`;
        calls.push({ code, createdAtMs: display.getServerNowMs() });
        display.makeCall(code);
        await advanceTime(1);
      }
    },
    wait: advanceTime,
    restoreNetwork: () => database.setOnline(true),
    resendSnapshots: database.resendSnapshots,
    breakNetwork(fault) {
      if (fault === 'offline') database.setOnline(false);
      else if (fault === 'drop') database.dropPackets();
      else database.stallListeners();
    },
    restart() {
      arrivalAgesMs = new Map();
      return display.startRuntime();
    },
    resume: display.device.emitResume,
    setSpeechEngine: (name) => void display.speech.speakText.mockImplementation(SPEECH_ENGINES[name]),
    setDeviceClock: (offsetMs) => jest.setSystemTime(display.getServerNowMs() + offsetMs),
  };
  for (const { type, value } of steps) await actions[type](value);

  database.setOnline(true);
  const recoveredAtMs = display.getServerNowMs() + 80_000;
  await advanceTime(80_000 + calls.length * 10_000);
  display.stopRuntime();

  // A call that never arrived is outside the listener's window, and counts as arriving when the display recovers.
  const getAgeMs = ({ code, createdAtMs }) => arrivalAgesMs.get(code) ?? recoveredAtMs - createdAtMs;
  return { announcedCodes: display.announcedCodes, calls: calls.map((call) => ({ ...call, ageMs: getAgeMs(call) })) };
}

test('no call is repeated, out of order, or lost except by the 2-minute rule', async () => {
  const property = fc.asyncProperty(
    fc.constantFrom('2027-01-12T10:00:00Z', '2027-01-12T23:58:00Z'),
    fc.array(stepArbitrary, { minLength: 5, maxLength: 30, size: 'max' }),
    async (serverTime, steps) => {
      const { announcedCodes, calls } = await runScenario(serverTime, steps);
      const expectedCalls = calls.filter(({ code, ageMs }) => ageMs < MAX_CALL_AGE_MS || announcedCodes.includes(code));
      expect(announcedCodes).toEqual(expectedCalls.map(({ code }) => code));
    },
  );
  await fc.assert(property, { seed: 20270112, numRuns: 150 });
});
