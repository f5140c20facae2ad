import { waitFor } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';

import { createNativeAudioService } from './native-audio-service';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn(async () => {}) }));

const WAV_BASE64 = btoa('RIFF audio');

function createFakePlayer() {
  const listeners = [];
  return {
    isLoaded: false,
    play: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    addListener: (_eventName, listener) => listeners.push(listener),
    removeAllListeners: () => listeners.splice(0),
    emitStatus: (status) => listeners.forEach((listener) => listener(status)),
  };
}

function listCachedFiles() {
  return new Directory(Paths.cache, 'speech').list();
}

let player;
let controller;
let options;

beforeEach(() => {
  jest.clearAllMocks();
  player = createFakePlayer();
  createAudioPlayer.mockReturnValue(player);
  controller = new AbortController();
  options = { volume: 0.4, signal: controller.signal };
});

async function loadSource() {
  await waitFor(() => expect(createAudioPlayer).toHaveBeenCalled());
  player.emitStatus({ isLoaded: true });
  await waitFor(() => expect(player.play).toHaveBeenCalledTimes(1));
}

test('plays a file with the decoded audio at the given volume', async () => {
  void createNativeAudioService().playWav(WAV_BASE64, options);
  await loadSource();

  const [{ uri }] = createAudioPlayer.mock.lastCall;
  expect(await new File(uri).text()).toBe('RIFF audio');
  expect(player.volume).toBe(0.4);
});

describe.each([
  ['the end', () => player.emitStatus({ didJustFinish: true }), 'fulfilled'],
  ['a player error', () => player.emitStatus({ error: 'Source error' }), 'rejected'],
  ['an abort', () => controller.abort(), 'rejected'],
])('after %s', (_outcome, endPlayback, expectedStatus) => {
  let result;

  beforeEach(async () => {
    const playback = createNativeAudioService().playWav(WAV_BASE64, options);
    await loadSource();
    endPlayback();
    [result] = await Promise.allSettled([playback]);
  });

  test(`the playback is ${expectedStatus}`, () => {
    expect(result.status).toBe(expectedStatus);
  });

  test('the player is released', () => {
    expect(player.remove).toHaveBeenCalledTimes(1);
    expect(player.release).toHaveBeenCalledTimes(1);
  });

  test('no file remains', () => {
    expect(listCachedFiles()).toEqual([]);
  });
});

test('rejects audio that fails to load, without playing it', async () => {
  const playback = createNativeAudioService().playWav(WAV_BASE64, options);

  player.emitStatus({ isLoaded: false, error: 'Source error' });

  await expect(playback).rejects.toThrow('Source error');
  expect(player.play).not.toHaveBeenCalled();
});

test('deletes the files of an earlier run at start', () => {
  const staleFile = new File(Paths.cache, 'speech', '7.wav');
  staleFile.create({ intermediates: true });

  createNativeAudioService();

  expect(staleFile.exists).toBe(false);
});

test('configures the audio session for the speech that follows the chime', async () => {
  void createNativeAudioService().playChime(options);
  await loadSource();

  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
  expect(createAudioPlayer).toHaveBeenCalledWith(expect.anything(), { keepAudioSessionActive: true });
});
