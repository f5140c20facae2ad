import * as Speech from 'expo-speech';

import type { Language } from '@/domain/languages';

export interface SpeechOptions {
  language: Language;
  /** 0 to 1. */
  volume: number;
  /** Stops the utterance. */
  signal: AbortSignal;
}

export interface SpeechService {
  /** Speaks `text` with the device's voice. Resolves when it ends; an engine may never answer. */
  speakText(text: string, options: SpeechOptions): Promise<void>;
}

export function createSpeechService(): SpeechService {
  return {
    speakText: (text, { language, volume, signal }) =>
      new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => void Speech.stop());
        Speech.speak(text, { language, volume, onDone: resolve, onStopped: resolve, onError: reject });
      }),
  };
}
