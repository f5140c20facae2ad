import { createAudioPlayer, type AudioPlayer, type AudioSource, type AudioStatus } from 'expo-audio';

import { runUntilAborted } from '@/domain/abort';

import type { PlaybackOptions } from './audio-service';

export const CHIME_SOURCE: AudioSource = require('@/assets/sounds/chime.wav');

/** Resolves at the first status update that satisfies `predicate`, and rejects at one that reports an error. */
function waitForStatus(player: AudioPlayer, predicate: (status: AudioStatus) => boolean): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) reject(new Error(`Audio player failed: ${status.error}`));
      else if (predicate(status)) resolve();
    });
  });
}

/** Plays `source` on a player of its own, and releases that player on every outcome. */
export async function playAudioSource(source: AudioSource, { volume, signal }: PlaybackOptions): Promise<void> {
  // By default iOS deactivates the audio session 100 ms after a player ends, which cuts off the speech that follows.
  const player = createAudioPlayer(source, { keepAudioSessionActive: true });
  try {
    // In a browser, play() on a source that fails to decode causes an unhandled rejection.
    if (!player.isLoaded) await runUntilAborted(signal, () => waitForStatus(player, (status) => status.isLoaded));
    await runUntilAborted(signal, () => {
      player.volume = volume;
      player.play();
      return waitForStatus(player, (status) => status.didJustFinish);
    });
  } finally {
    player.removeAllListeners('playbackStatusUpdate');
    // remove() only drops the module's reference. release() stops and frees the native player.
    player.remove();
    player.release();
  }
}
