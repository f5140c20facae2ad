import { waitForDelay } from '@/domain/abort';

import { advanceTime, buildCodes, createDisplayHarness, startDisplay } from '../../../tests/support/display-harness';

const getTitle = (display) => display.getState().currentAnnouncement?.title;

function setSpeechDuration(display, durationMs) {
  const finishedTexts = [];
  display.speech.speakText.mockImplementation(async (text, { signal }) => {
    await waitForDelay(durationMs, signal);
    if (!signal.aborted) finishedTexts.push(text);
  });
  return finishedTexts;
}

test('shows the overlay in the same tick as the snapshot', async () => {
  const display = await startDisplay();
  display.makeCall('A1', 'Maria Santos');
  expect(getTitle(display)).toBe('MARIA S.');
});

test('gives five calls 200 ms apart a full overlay each, in order', async () => {
  const display = await startDisplay();
  for (const code of buildCodes(5)) {
    display.makeCall(code);
    await advanceTime(200);
  }
  await advanceTime(8_999);

  for (const code of buildCodes(5)) {
    expect(getTitle(display)).toBe(code);
    await advanceTime(10_000);
  }
  expect(getTitle(display)).toBeUndefined();
  expect(display.getSpokenTexts()).toEqual([1, 2, 3, 4, 5].map((number) => `C-${number}, please go to Room 01`));
});

test('lists the pending calls', async () => {
  const display = await startDisplay();
  buildCodes(3).forEach((code) => display.makeCall(code));
  expect(display.getState().pendingAnnouncements.map(({ title }) => title)).toEqual(['C2', 'C3']);
});

test('finishes three repeats that outlast a 5 s overlay before the pending call starts', async () => {
  const display = await startDisplay();
  display.saveSettings({ overlay_seconds: 5, repeat: 3 });
  const finishedTexts = setSpeechDuration(display, 3_000);
  display.makeCall('A1');
  display.makeCall('A2');

  await advanceTime(10_000);
  expect(getTitle(display)).toBe('A1');
  await advanceTime(1_000);
  expect(getTitle(display)).toBe('A2');
  expect(finishedTexts).toEqual(Array(3).fill('A-1, please go to Room 01'));
});

test("prefers the display's own repeat, duration and volume", async () => {
  const display = await startDisplay({ deviceConfig: { repeat: 2, overlay_seconds: 5, volume: 40 } });
  display.makeCall('A1');
  await advanceTime(5_000);

  expect(getTitle(display)).toBeUndefined();
  expect(display.speech.speakText.mock.calls.map(([, { volume }]) => volume)).toEqual([0.4, 0.4]);
});

test('reports audio as unavailable and plays the next call when the speech engine never answers', async () => {
  const display = await startDisplay();
  display.speech.speakText.mockImplementation(() => new Promise(() => {}));
  display.makeCall('A1');
  display.makeCall('A2');
  await advanceTime(15_000);

  expect(display.getState()).toMatchObject({ isAudioUnavailable: true, currentAnnouncement: { title: 'A2' } });
});

test('reports audio as available again once a call is spoken', async () => {
  const display = await startDisplay();
  display.speech.speakText.mockRejectedValueOnce(new Error('No voice'));
  display.makeCall('A1');
  display.makeCall('A2');
  await advanceTime(1_000);
  expect(display.getState().isAudioUnavailable).toBe(true);

  await advanceTime(10_000);
  expect(display.getState().isAudioUnavailable).toBe(false);
});

test('requests neural audio once per call, when the call arrives', async () => {
  const display = await startDisplay();
  const neuralSpeech = jest.fn(() => ({ wav_base64: 'AAAA', duration_ms: 1_000 }));
  display.functions.handlers.neuralSpeech = neuralSpeech;
  display.saveSettings({ tts_engine: 'neural' });
  display.makeCall('A1');
  display.makeCall('A2');
  await advanceTime(1);
  expect(neuralSpeech).toHaveBeenCalledTimes(2);

  await advanceTime(20_000);
  expect(neuralSpeech).toHaveBeenCalledTimes(2);
});

test('applies a new template to pending calls and not to the call on screen', async () => {
  const display = await startDisplay();
  display.makeCall('A1');
  display.makeCall('A2');
  display.saveSettings({ phrase_template: 'Ticket {code} to {room}' });
  await advanceTime(20_000);

  expect(display.getSpokenTexts()).toEqual(['A-1, please go to Room 01', 'Ticket A-2 to Room 01']);
});

test('replaces the speech in progress when privacy becomes stricter', async () => {
  const display = await startDisplay();
  const finishedTexts = setSpeechDuration(display, 3_000);
  display.makeCall('A1', 'Maria Santos');
  await advanceTime(1_000);
  display.saveSettings({ max_name_visibility: 'code' });
  await advanceTime(10_000);

  expect(finishedTexts).toEqual(['A-1, please go to Room 01']);
});

test('stops speaking when the display stops', async () => {
  const display = await startDisplay();
  const finishedTexts = setSpeechDuration(display, 3_000);
  display.makeCall('A1');
  display.makeCall('A2');
  await advanceTime(1_000);
  display.stopRuntime();
  await advanceTime(30_000);

  expect(finishedTexts).toEqual([]);
});

describe('a test call', () => {
  test('is announced once however often it is requested, and is not listed', async () => {
    const display = await startDisplay();
    display.playTestCall();
    display.playTestCall();
    await advanceTime(30_000);

    expect(display.getSpokenTexts()).toEqual(['Alex M., please go to Room 01']);
    expect(display.getRecentCodes()).toEqual([]);
  });

  test('plays on a display that has never been online', async () => {
    const display = await createDisplayHarness();
    display.database.setOnline(false);
    await display.startRuntime();
    display.playTestCall();

    expect(getTitle(display)).toBe('ALEX M.');
  });
});
