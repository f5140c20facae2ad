export interface PlaybackOptions {
  /** 0 to 1. */
  volume: number;
  /** Stops the playback and rejects its promise. */
  signal: AbortSignal;
}

/** Each method resolves when the audio ends and rejects if it cannot be played. A stalled player never settles. */
export interface AudioService {
  playChime(options: PlaybackOptions): Promise<void>;
  playWav(wavBase64: string, options: PlaybackOptions): Promise<void>;
}
