import { runUntilAborted, waitForDelay } from '@/domain/abort';
import type { CallableOutput } from '@/domain/callables';
import type { Language } from '@/domain/languages';
import { runWithTimeout } from '@/domain/timeout';
import type { Services } from '@/services/services';
import type { PlaybackOptions } from '@/services/speech/audio-service';

type SpeechServices = Pick<Services, 'audio' | 'speech' | 'functions'>;
type NeuralAudio = CallableOutput<'neuralSpeech'>;

interface SpeechRequest {
  text: string;
  language: Language;
  engine: 'native' | 'neural';
  voiceId: string;
}

interface PlaySpeechOptions {
  /** 0 to 100. */
  volume: number;
  repeatCount: number;
  signal: AbortSignal;
}

export interface PreparedSpeech {
  /**
   * Plays the chime, then the text `repeatCount` times. Never rejects. Resolves with whether a voice spoke the text
   * at least once; after an abort it resolves at once, and false then says nothing about the voices.
   */
  playSpeech(options: PlaySpeechOptions): Promise<boolean>;
}

const NEURAL_DEADLINE_MS = 5_000;
/** Longer than NEURAL_DEADLINE_MS, because a call that is queued behind others can still use a late response. */
const NEURAL_REQUEST_TIMEOUT_MS = 30_000;
const CHIME_TIMEOUT_MS = 2_500;
const REPEAT_PAUSE_MS = 700;
/** What a voice's timeout allows beyond the duration of its audio. */
const PLAYBACK_MARGIN_MS = 5_000;
/** About twice the duration of a character at the default speech rate. */
const MAX_CHARACTER_DURATION_MS = 140;

/** Starts the request. The returned function gives the audio, waiting for it until the deadline at most. */
function requestNeuralAudio(
  { functions }: SpeechServices,
  { text, language, voiceId }: SpeechRequest,
): () => Promise<NeuralAudio | null> {
  let audio: NeuralAudio | null = null;
  const input = { text, language, voice_id: voiceId };
  const responseOrDeadline = runWithTimeout(NEURAL_DEADLINE_MS, async () => {
    audio = await functions.callFunction('neuralSpeech', input, { timeoutMs: NEURAL_REQUEST_TIMEOUT_MS });
  }).catch(() => undefined);
  return () => responseOrDeadline.then(() => audio);
}

/** Returns whether `play` finished within `timeoutMs`. Stops it on a timeout, and when `signal` aborts. */
async function attemptPlayback(
  timeoutMs: number,
  { volume, signal }: PlaySpeechOptions,
  play: (options: PlaybackOptions) => Promise<void>,
): Promise<boolean> {
  const controller = new AbortController();
  const startPlayback = () => play({ volume: volume / 100, signal: controller.signal });
  try {
    await runWithTimeout(timeoutMs, () => runUntilAborted(signal, startPlayback));
    return true;
  } catch {
    controller.abort();
    return false;
  }
}

/** Call this when the call event arrives: it starts the neural request and its deadline. */
export function prepareSpeech(services: SpeechServices, request: SpeechRequest): PreparedSpeech {
  const { text, language, engine } = request;
  const getNeuralAudio = engine === 'neural' ? requestNeuralAudio(services, request) : async () => null;

  function playNeuralVoice({ wav_base64, duration_ms }: NeuralAudio, options: PlaySpeechOptions) {
    const timeoutMs = duration_ms + PLAYBACK_MARGIN_MS;
    return attemptPlayback(timeoutMs, options, (playback) => services.audio.playWav(wav_base64, playback));
  }

  function playNativeVoice(options: PlaySpeechOptions) {
    const timeoutMs = text.length * MAX_CHARACTER_DURATION_MS + PLAYBACK_MARGIN_MS;
    return attemptPlayback(timeoutMs, options, (playback) =>
      services.speech.speakText(text, { ...playback, language }),
    );
  }

  return {
    async playSpeech(options) {
      // Creating a player blocks the JavaScript thread on Android, so the overlay's render goes first.
      await waitForDelay(0, options.signal);
      await attemptPlayback(CHIME_TIMEOUT_MS, options, (playback) => services.audio.playChime(playback));

      let neuralAudio = await runUntilAborted(options.signal, getNeuralAudio).catch(() => null);
      for (let repeatIndex = 0; repeatIndex < options.repeatCount; repeatIndex += 1) {
        if (repeatIndex > 0) await waitForDelay(REPEAT_PAUSE_MS, options.signal);
        if (neuralAudio && (await playNeuralVoice(neuralAudio, options))) continue;
        neuralAudio = null;
        if (!(await playNativeVoice(options))) return repeatIndex > 0;
      }
      return true;
    },
  };
}
