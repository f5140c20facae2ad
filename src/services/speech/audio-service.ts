import { createAudioPlayer, type AudioSource } from 'expo-audio';

export interface PlaybackOptions {
  /** 0 to 1. */
  volume: number;
  /** Stops the playback. */
  signal: AbortSignal;
}

export interface AudioService {
  /** Plays a bundled sound and resolves when it ends. */
  playSound(source: AudioSource, options: PlaybackOptions): Promise<void>;
}

export function playSound(source: AudioSource, { volume, signal }: PlaybackOptions): Promise<void> {
  const player = createAudioPlayer(source);
  return new Promise<void>((resolve) => {
    signal.addEventListener('abort', () => resolve());
    player.addListener('playbackStatusUpdate', (status) => status.didJustFinish && resolve());
    player.volume = volume;
    player.play();
  }).finally(() => player.remove());
}
