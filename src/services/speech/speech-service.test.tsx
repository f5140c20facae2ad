import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createSpeechService } from './speech-service';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(), getAvailableVoicesAsync: jest.fn() }));
jest.mock('../device', () => ({ deviceService: { getLanguageTags: () => ['en-GB'] } }));

const VOICES = [
  { identifier: 'joana', language: 'pt-PT' },
  { identifier: 'luciana', language: 'pt-BR' },
];

beforeEach(() => {
  jest.useFakeTimers();
  Speech.speak.mockReset();
  Speech.stop.mockReset().mockResolvedValue();
  Speech.getAvailableVoicesAsync.mockReset().mockResolvedValue(VOICES);
});

afterEach(() => jest.useRealTimers());

async function startSpeech({ text = 'Maria, Sala 2', service = createSpeechService() } = {}) {
  const controller = new AbortController();
  const speech = { controller, status: 'pending', getOptions: () => Speech.speak.mock.lastCall[1] };
  service.speakText(text, { language: 'pt-BR', volume: 0.4, signal: controller.signal }).then(
    () => (speech.status = 'resolved'),
    () => (speech.status = 'rejected'),
  );
  await jest.advanceTimersByTimeAsync(0);
  return speech;
}

test('selects the voice in the form that the platform needs', async () => {
  const { language, voice } = (await startSpeech()).getOptions();

  expect({ language, voice }).toEqual(
    Platform.select({ android: { language: 'pt', voice: 'luciana' }, ios: { language: 'pt-BR', voice: undefined } }),
  );
});

test('passes the volume', async () => {
  expect((await startSpeech()).getOptions().volume).toBe(0.4);
});

test('removes engine markup from the text', async () => {
  await startSpeech({ text: '<speak>Ana [[volm 0]] \u0001Sala 2' });

  expect(Speech.speak.mock.lastCall[0]).toBe('speak Ana volm 0 Sala 2');
});

test('resolves when an utterance longer than the start timeout ends', async () => {
  const speech = await startSpeech();
  speech.getOptions().onStart();
  await jest.advanceTimersByTimeAsync(20_000);

  speech.getOptions().onDone();
  await jest.advanceTimersByTimeAsync(0);

  expect(speech.status).toBe('resolved');
});

test('rejects when the engine reports an error', async () => {
  const speech = await startSpeech();

  speech.getOptions().onError(new Error('synthesis failed'));
  await jest.advanceTimersByTimeAsync(0);

  expect(speech.status).toBe('rejected');
});

test("rejects and clears the engine's queue when no callback fires", async () => {
  const speech = await startSpeech();

  await jest.advanceTimersByTimeAsync(4_000);

  expect(speech.status).toBe('rejected');
  expect(Speech.stop).toHaveBeenCalledTimes(1);
});

test('stops an utterance that starts after its timeout', async () => {
  const speech = await startSpeech();
  await jest.advanceTimersByTimeAsync(4_000);
  Speech.stop.mockClear();

  speech.getOptions().onStart();

  expect(Speech.stop).toHaveBeenCalledTimes(1);
});

test('stops the engine on abort', async () => {
  const speech = await startSpeech();

  speech.controller.abort();
  await jest.advanceTimersByTimeAsync(0);

  expect(Speech.stop).toHaveBeenCalledTimes(1);
});

test('speaks without a voice list that never arrives', async () => {
  Speech.getAvailableVoicesAsync.mockReturnValue(new Promise(() => {}));
  await startSpeech();

  await jest.advanceTimersByTimeAsync(3_000);

  expect(Speech.speak).toHaveBeenCalledTimes(1);
});

test('does not stop the engine after an abort while the voice list loads', async () => {
  Speech.getAvailableVoicesAsync.mockReturnValue(new Promise(() => {}));
  const speech = await startSpeech();

  speech.controller.abort();
  await jest.advanceTimersByTimeAsync(3_000);

  expect(Speech.speak).not.toHaveBeenCalled();
  expect(Speech.stop).not.toHaveBeenCalled();
});

test('reads the voice list once', async () => {
  const service = createSpeechService();

  await startSpeech({ service });
  await startSpeech({ service });

  expect(Speech.getAvailableVoicesAsync).toHaveBeenCalledTimes(1);
});
