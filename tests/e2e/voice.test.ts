import { warmFunctions } from '../../dev/emulators/start-emulators';
import { test } from '../support/display-fixtures';
import { openLiveDisplay } from '../support/display-page';
import { expect } from '../support/e2e-fixtures';
import { callNewTicket } from '../support/queue-actions';
import { seedCalls } from '../support/seed-display';
import { getSpokenTexts, getUtterances } from '../support/speech-recorder';
import { updateStoredDocument } from '../support/test-organisation';
import { testPorts } from '../support/test-ports';
import { decodeTones, installTestVoice, removeTestVoice, TEST_VOICE_ID } from '../support/test-voice';

const NEURAL_DEADLINE_MS = 5_000;
const NEURAL_SPEECH_URL = '**/neuralSpeech';
const TICKET = { customer_name: 'Lee' };
const SPEECH_TEXT = 'Lee, please go to Room 01';
/** The clock jumps this far to pause, because `pauseAt` rejects a time that has passed. */
const PAUSE_OFFSET_MS = 30_000;
const CLOCK_STEP_MS = 50;
/** For waiting on real audio or a real response: the page's timeouts then take at least five times as long. */
const SLOW_CLOCK_STEP_MS = 10;

/** Runs in the page. Records the neural requests, the real audio elements' playbacks and the WAV object URLs. */
function installAudioRecorder() {
  const recorder = { requestTimesMs: [], playbacks: [], blobsByUrl: {}, revokedUrls: [] };
  const { fetch } = window;
  const { play, pause } = HTMLMediaElement.prototype;
  const { createObjectURL, revokeObjectURL } = URL;

  window.fetch = (url, options) => {
    if (String(url).endsWith('/neuralSpeech')) recorder.requestTimesMs.push(Date.now());
    return fetch(url, options);
  };
  HTMLMediaElement.prototype.play = function recordPlayback() {
    if (this.src) {
      const kind = this.src.startsWith('blob:') ? 'neural' : 'chime';
      const playback = { kind, url: this.src, volume: this.volume, startedAtMs: Date.now(), hasEnded: false };
      recorder.playbacks.push(playback);
      // expo-audio pauses an element when it releases the player.
      this.pause = () => {
        playback.hasEnded ||= this.ended;
        pause.call(this);
      };
    }
    return play.call(this);
  };
  URL.createObjectURL = (blob) => {
    const url = createObjectURL(blob);
    recorder.blobsByUrl[url] = blob;
    return url;
  };
  URL.revokeObjectURL = (url) => {
    recorder.revokedUrls.push(url);
    revokeObjectURL(url);
  };
  window.audioRecorder = recorder;
}

const getRecording = (page) => page.evaluate(() => window.audioRecorder);
const getPlaybackKinds = async (page) => (await getRecording(page)).playbacks.map(({ kind }) => kind);

async function readBlobBase64(page, url) {
  const bytes = await page.evaluate(
    async (blobUrl) => [...new Uint8Array(await window.audioRecorder.blobsByUrl[blobUrl].arrayBuffer())],
    url,
  );
  return Buffer.from(bytes).toString('base64');
}

/** Opens a display with a paused clock, so that no timeout in the page depends on the machine's speed. */
async function openNeuralDisplay({ organisation, openTv }, unitSettings = {}) {
  const neuralSettings = { tts_engine: 'neural', voice_id: TEST_VOICE_ID, overlay_seconds: 5, ...unitSettings };
  await updateStoredDocument('unitSettings', organisation.unit.id, neuralSettings);
  const { page } = await openLiveDisplay(openTv, organisation, {
    async preparePage(newPage) {
      await newPage.addInitScript(installAudioRecorder);
      await newPage.clock.install();
    },
  });
  await page.clock.pauseAt(Date.now() + PAUSE_OFFSET_MS);
  return page;
}

/** Like `expect.poll`, and advances the page's clock by `stepMs` before each call of `getValue`. */
function pollWithClock(page, getValue, stepMs = CLOCK_STEP_MS) {
  async function advanceAndGetValue() {
    await page.clock.runFor(stepMs);
    return getValue();
  }
  return expect.poll(advanceAndGetValue, { intervals: [50], timeout: 120_000 });
}

/** Leaves each neural request pending, and returns the list that collects their routes. */
async function holdNeuralRequests(page) {
  const routes = [];
  await page.route(NEURAL_SPEECH_URL, (route) => void routes.push(route));
  return routes;
}

/** Returns how long after each call's chime started its native speech started. */
async function getSpeechDelaysMs(page) {
  const chimes = (await getRecording(page)).playbacks.filter(({ kind }) => kind === 'chime');
  return (await getUtterances(page)).map((utterance, index) => utterance.startedAtMs - chimes[index].startedAtMs);
}

test.beforeAll(async () => {
  await installTestVoice();
  await warmFunctions(testPorts, ['neuralSpeech']);
});
test.afterAll(() => removeTestVoice());

test("plays the engine's audio for each repeat and keeps none of it", async ({ organisation, openTv }) => {
  const input = { text: SPEECH_TEXT, voice_id: TEST_VOICE_ID, language: 'en' };
  const expectedAudio = await organisation.display.callFunction('neuralSpeech', input);
  const page = await openNeuralDisplay({ organisation, openTv }, { repeat: 2 });

  await callNewTicket(organisation, TICKET);

  await pollWithClock(page, async () => (await getRecording(page)).revokedUrls.length, SLOW_CLOCK_STEP_MS).toBe(2);
  const { playbacks, revokedUrls } = await getRecording(page);
  const [chime, ...repeats] = playbacks;
  expect(playbacks).toMatchObject(
    ['chime', 'neural', 'neural'].map((kind) => ({ kind, volume: chime.volume, hasEnded: true })),
  );
  expect(decodeTones(await readBlobBase64(page, repeats[0].url))).toBe(decodeTones(expectedAudio.wav_base64));
  expect(revokedUrls).toEqual(repeats.map(({ url }) => url));
  expect(await getSpokenTexts(page)).toEqual([]);
});

test('acceptance 8: the native voice speaks within 6 s when the neural engine hangs', async ({
  organisation,
  openTv,
}) => {
  const page = await openNeuralDisplay({ organisation, openTv });
  await holdNeuralRequests(page);

  await callNewTicket(organisation, TICKET);

  await pollWithClock(page, () => getSpokenTexts(page)).toEqual([SPEECH_TEXT]);
  const [utterance] = await getUtterances(page);
  const [requestTimeMs] = (await getRecording(page)).requestTimesMs;
  expect(utterance.startedAtMs - requestTimeMs).toBeLessThan(6_000);
});

test('a refusal falls back to the native voice', async ({ organisation, openTv }) => {
  const page = await openNeuralDisplay({ organisation, openTv }, { voice_id: 'en-missing' });
  const response = page.waitForResponse(NEURAL_SPEECH_URL);

  await callNewTicket(organisation, TICKET);

  await pollWithClock(page, () => getSpokenTexts(page)).toEqual([SPEECH_TEXT]);
  expect((await (await response).json()).error.details.reason).toBe('voice_unavailable');
});

test('corrupt audio falls back without waiting for a timeout', async ({ organisation, openTv }) => {
  const page = await openNeuralDisplay({ organisation, openTv });
  const result = { wav_base64: btoa('Not a WAV file'), duration_ms: 600_000 };
  await page.route(NEURAL_SPEECH_URL, (route) => route.fulfill({ json: { result } }));

  await callNewTicket(organisation, TICKET);

  await pollWithClock(page, () => getSpokenTexts(page)).toEqual([SPEECH_TEXT]);
  expect((await getRecording(page)).revokedUrls).toHaveLength(1);
});

test('audio that arrives after the fallback is never played', async ({ organisation, openTv }) => {
  const input = { text: SPEECH_TEXT, voice_id: TEST_VOICE_ID, language: 'en' };
  const result = await organisation.display.callFunction('neuralSpeech', input);
  const page = await openNeuralDisplay({ organisation, openTv }, { repeat: 3 });
  const routes = await holdNeuralRequests(page);
  await callNewTicket(organisation, TICKET);
  await pollWithClock(page, () => getPlaybackKinds(page), SLOW_CLOCK_STEP_MS).toEqual(['chime']);
  await pollWithClock(page, () => getSpokenTexts(page)).toContain(SPEECH_TEXT);

  await routes[0].fulfill({ json: { result } });

  await pollWithClock(page, () => page.getByTestId('call-overlay').isHidden()).toBe(true);
  expect(await getPlaybackKinds(page)).toEqual(['chime']);
  expect(await getSpokenTexts(page)).toHaveLength(3);
});

test('calls queued behind a hung engine do not each wait 5 s', async ({ organisation, openTv }) => {
  const page = await openNeuralDisplay({ organisation, openTv });
  await holdNeuralRequests(page);

  await seedCalls(organisation, [{ sequence: 1 }, { sequence: 2 }, { sequence: 3 }]);

  await pollWithClock(page, () => getSpokenTexts(page)).toHaveLength(3);
  const [, , lastDelayMs] = await getSpeechDelaysMs(page);
  expect(lastDelayMs).toBeLessThan(NEURAL_DEADLINE_MS - 1_000);
});
