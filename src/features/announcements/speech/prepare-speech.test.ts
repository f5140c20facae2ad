import { AppError } from '@/domain/app-error';

import { prepareSpeech } from './prepare-speech';

const CHIME_MS = 1_000;
const VOICE_MS = 2_000;
const TEXT = 'Maria S., please go to Room 02';
const AUDIO = { wav_base64: 'UklGRg==', duration_ms: VOICE_MS };

let services;
let playbacks;
let controller;

const resolveAfter = (delayMs, value) => new Promise((resolve) => setTimeout(() => resolve(value), delayMs));
const neverSettle = () => new Promise(() => {});
const getPlaybackNames = () => playbacks.map(({ name }) => name);

function createRecorder(name, durationMs) {
  return jest.fn(() => {
    playbacks.push({ name, startMs: Date.now() });
    return resolveAfter(durationMs);
  });
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  playbacks = [];
  controller = new AbortController();
  services = {
    audio: { playChime: createRecorder('chime', CHIME_MS), playWav: createRecorder('neural', VOICE_MS) },
    speech: { speakText: createRecorder('native', VOICE_MS) },
    functions: { callFunction: jest.fn(async () => AUDIO) },
  };
});

afterEach(() => jest.useRealTimers());

function prepareCall(engine) {
  return prepareSpeech(services, { text: TEXT, language: 'en', engine, voiceId: 'en-voice' });
}

function startCall(speech, repeatCount = 1) {
  return speech.playSpeech({ volume: 40, repeatCount, signal: controller.signal });
}

/** Advances the timers only until the call ends, so that a next call starts on time. */
async function playCall(speech, repeatCount) {
  let hasSpoken;
  void startCall(speech, repeatCount).then((result) => (hasSpoken = result));
  while (hasSpoken === undefined) await jest.advanceTimersByTimeAsync(50);
  return hasSpoken;
}

describe('native voice', () => {
  test('plays the chime, then each repeat after a pause', async () => {
    expect(await playCall(prepareCall('native'), 3)).toBe(true);

    expect(playbacks).toEqual([
      { name: 'chime', startMs: 0 },
      { name: 'native', startMs: 1_000 },
      { name: 'native', startMs: 3_700 },
      { name: 'native', startMs: 6_400 },
    ]);
  });

  test('gets the text, language and volume, and not the neural voice id', async () => {
    await playCall(prepareCall('native'));

    expect(services.speech.speakText).toHaveBeenCalledWith(TEXT, {
      language: 'en',
      volume: 0.4,
      signal: expect.anything(),
    });
  });

  test('sends nothing to the server', async () => {
    await playCall(prepareCall('native'));

    expect(services.functions.callFunction).not.toHaveBeenCalled();
  });

  test('starts no player in the task that shows the overlay', () => {
    void startCall(prepareCall('native'));

    expect(playbacks).toEqual([]);
  });

  test.each([
    ['stalls', neverSettle],
    ['fails', () => Promise.reject(new Error('No output device'))],
  ])('speaks when the chime %s', async (_fault, playChime) => {
    services.audio.playChime = playChime;

    expect(await playCall(prepareCall('native'))).toBe(true);
  });

  test('stops an engine that never answers and skips its repeats', async () => {
    services.speech.speakText = jest.fn(neverSettle);

    expect(await playCall(prepareCall('native'), 3)).toBe(false);
    expect(services.speech.speakText.mock.calls.map(([, { signal }]) => signal.aborted)).toEqual([true]);
  });

  test('reports success when only a repeat fails', async () => {
    services.speech.speakText = jest.fn().mockResolvedValueOnce().mockRejectedValue(new Error('Engine crashed'));

    expect(await playCall(prepareCall('native'), 2)).toBe(true);
  });
});

describe('neural voice', () => {
  test('requests the audio before the call plays', () => {
    prepareCall('neural');

    const [name, input] = services.functions.callFunction.mock.lastCall;
    expect([name, input]).toEqual(['neuralSpeech', { text: TEXT, language: 'en', voice_id: 'en-voice' }]);
  });

  test('reuses the audio for each repeat', async () => {
    await playCall(prepareCall('neural'), 2);

    expect(getPlaybackNames()).toEqual(['chime', 'neural', 'neural']);
    expect(services.functions.callFunction).toHaveBeenCalledTimes(1);
  });

  test('falls back 5 s after the request when the engine hangs', async () => {
    services.functions.callFunction = neverSettle;

    await playCall(prepareCall('neural'));

    expect(playbacks[1]).toEqual({ name: 'native', startMs: 5_000 });
  });

  test('falls back at once after a refusal', async () => {
    services.functions.callFunction.mockRejectedValue(new AppError('voice_unavailable', 'No voice'));

    await playCall(prepareCall('neural'));

    expect(playbacks[1]).toEqual({ name: 'native', startMs: CHIME_MS });
  });

  test('falls back at once for corrupt audio, and stays on the native voice', async () => {
    services.audio.playWav = jest.fn().mockRejectedValue(new Error('Source error'));

    await playCall(prepareCall('neural'), 2);

    expect(playbacks[1]).toEqual({ name: 'native', startMs: CHIME_MS });
    expect(services.audio.playWav).toHaveBeenCalledTimes(1);
  });

  test('falls back when the player stalls', async () => {
    services.audio.playWav = neverSettle;

    await playCall(prepareCall('neural'));

    expect(getPlaybackNames()).toEqual(['chime', 'native']);
  });

  test('never plays audio that arrives after the fallback', async () => {
    services.functions.callFunction = () => resolveAfter(5_500, AUDIO);

    await playCall(prepareCall('neural'), 3);

    expect(getPlaybackNames()).toEqual(['chime', 'native', 'native', 'native']);
  });

  test("plays audio that arrives after 5 s but before the call's turn", async () => {
    services.functions.callFunction = () => resolveAfter(8_000, AUDIO);
    const speech = prepareCall('neural');
    await jest.advanceTimersByTimeAsync(10_000);

    await playCall(speech);

    expect(getPlaybackNames()).toEqual(['chime', 'neural']);
  });

  test('three queued calls wait 5 s in all for a hung engine', async () => {
    services.functions.callFunction = neverSettle;
    const calls = [prepareCall('neural'), prepareCall('neural'), prepareCall('neural')];

    for (const speech of calls) await playCall(speech);

    const nativeStartsMs = playbacks.filter(({ name }) => name === 'native').map(({ startMs }) => startMs);
    expect(nativeStartsMs).toEqual([5_000, 8_000, 11_000]);
  });

  test('reports failure when both voices fail', async () => {
    services.audio.playWav.mockRejectedValue(new Error('Source error'));
    services.speech.speakText.mockRejectedValue(new Error('No engine'));

    expect(await playCall(prepareCall('neural'))).toBe(false);
  });
});

describe('abort', () => {
  test('stops the playback and starts no fallback or repeat', async () => {
    const call = startCall(prepareCall('neural'), 3);
    await jest.advanceTimersByTimeAsync(CHIME_MS + 500);

    controller.abort();
    await call;

    expect(services.audio.playWav.mock.lastCall[1].signal.aborted).toBe(true);
    expect(getPlaybackNames()).toEqual(['chime', 'neural']);
  });

  test('ends the wait for neural audio', async () => {
    services.functions.callFunction = neverSettle;
    const call = startCall(prepareCall('neural'));
    await jest.advanceTimersByTimeAsync(CHIME_MS + 500);

    controller.abort();

    expect(await call).toBe(false);
  });
});
