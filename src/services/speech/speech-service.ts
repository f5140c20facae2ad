import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { runUntilAborted } from '@/domain/abort';
import { getPrimarySubtag, type Language } from '@/domain/languages';
import { removeSpeechMarkup } from '@/domain/speech-text';
import { runWithTimeout } from '@/domain/timeout';

import { deviceService } from '../device';
import type { PlaybackOptions } from './audio-service';
import { selectVoice } from './select-voice';

export interface SpeechService {
  /**
   * Speaks `text` with the device's voice for `language`. Resolves when it ends, and rejects if the engine fails or
   * does not start. An engine that stalls after starting never settles.
   */
  speakText(text: string, options: PlaybackOptions & { language: Language }): Promise<void>;
}

/** Android lists its voices once its engine has started. A browser with no voices never responds. */
const VOICE_LIST_TIMEOUT_MS = Platform.OS === 'web' ? 500 : 3_000;

/** Android ignores the result of speak() and iOS never reports an error, so a failure can fire no callback. */
const START_TIMEOUT_MS = 4_000;

function loadVoices(): Promise<Speech.Voice[]> {
  return runWithTimeout(VOICE_LIST_TIMEOUT_MS, () => Speech.getAvailableVoicesAsync()).catch(() => []);
}

function buildVoiceOptions(voices: Speech.Voice[], language: Language): Speech.SpeechOptions {
  const voice = selectVoice(voices, language, deviceService.getLanguageTags());
  // Android builds Locale(language) from the whole string, so only `voice` can carry the region.
  if (Platform.OS === 'android') return { language: getPrimarySubtag(language), voice: voice?.identifier };
  // Without `voice`, the system uses the user's choice for that locale. Apple's list includes novelty voices.
  return { language: voice?.language ?? language };
}

async function speakUtterance(text: string, options: Speech.SpeechOptions, signal: AbortSignal): Promise<void> {
  let startTimer: ReturnType<typeof setTimeout> | undefined;
  let hasFailed = false;

  function startUtterance(resolve: () => void, reject: (error: Error) => void) {
    startTimer = setTimeout(
      () => reject(new Error(`Speech did not start in ${START_TIMEOUT_MS} ms`)),
      START_TIMEOUT_MS,
    );
    Speech.speak(text, {
      ...options,
      onStart() {
        clearTimeout(startTimer);
        // Android keeps an utterance that was queued before its engine started, even after stop().
        if (hasFailed) stopEngine();
      },
      onDone: resolve,
      onStopped: resolve,
      onError: reject,
    });
  }

  try {
    await runUntilAborted(signal, () => new Promise<void>(startUtterance));
  } catch (error) {
    hasFailed = true;
    stopEngine();
    throw error;
  } finally {
    clearTimeout(startTimer);
  }
}

/** Clears the engine's queue, where a stalled utterance would block every later one. */
function stopEngine(): void {
  Speech.stop().catch((error) => console.warn('Speech.stop() failed', error));
}

export function createSpeechService(): SpeechService {
  let voices: Speech.Voice[] = [];

  return {
    async speakText(text, { language, volume, signal }) {
      if (voices.length === 0) voices = await runUntilAborted(signal, loadVoices);
      await speakUtterance(removeSpeechMarkup(text), { ...buildVoiceOptions(voices, language), volume }, signal);
    },
  };
}
