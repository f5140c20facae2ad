import './disable-telemetry';

import path from 'node:path';

import { OfflineTts } from 'sherpa-onnx-node';
import { WaveFile } from 'wavefile';

import { AppError } from '@/domain/app-error';
import type { CallableOutput } from '@/domain/callables';

import { phonemizeText } from './phonemize';
import { getPhonemeCodePoint } from './tokens';
import { computeFileSha256, VOICE_FILES, type Voice } from './voice-store';

type SpeechAudio = CallableOutput<'neuralSpeech'>;

const THREAD_COUNT = 2;
const OUTPUT_PEAK_AMPLITUDE = 0.9 * 32_767;
/** Keeps a silent result from being amplified into noise. */
const MIN_PEAK_AMPLITUDE = 0.01;
/** eSpeak spells such a name as "Chinese letter, Chinese letter"; the device's voice may read it. */
const NON_LATIN_LETTER_PATTERN = /(?![\p{Script=Latin}\p{Script=Common}])\p{L}/u;

const modelsByVoice = new Map<string, Promise<OfflineTts>>();
const pendingAudioByRequest = new Map<string, Promise<SpeechAudio>>();

async function loadModel(voice: Voice): Promise<OfflineTts> {
  const modelPath = path.join(voice.directory, VOICE_FILES.model);
  // A model without the metadata that the import adds makes the engine exit the process.
  if ((await computeFileSha256(modelPath).catch(() => null)) !== voice.model_sha256) {
    throw new AppError('voice_unavailable', `The model of voice_id=${voice.id} differs from the imported one`);
  }
  const vits = {
    model: modelPath,
    tokens: path.join(voice.directory, VOICE_FILES.tokens),
    noiseScale: voice.noise_scale,
    noiseScaleW: voice.noise_w,
    lengthScale: voice.length_scale,
  };
  return OfflineTts.createAsync({ model: { vits, numThreads: THREAD_COUNT }, maxNumSentences: 1 });
}

/** Loads each model once. A failed load is retried by the next request. */
function getModel(voice: Voice): Promise<OfflineTts> {
  const key = `${voice.id}/${voice.model_sha256}`;
  let model = modelsByVoice.get(key);
  if (!model) {
    model = loadModel(voice);
    modelsByVoice.set(key, model);
    model.catch(() => modelsByVoice.delete(key));
  }
  return model;
}

/** Returns 16-bit mono audio at a fixed peak level, so that every voice is equally loud. */
function encodeWav(samples: Float32Array, sampleRate: number): SpeechAudio {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), MIN_PEAK_AMPLITUDE);
  const waveFile = new WaveFile();
  waveFile.fromScratch(
    1,
    sampleRate,
    '16',
    new Int16Array(samples.map((sample) => (sample / peak) * OUTPUT_PEAK_AMPLITUDE)),
  );
  return {
    wav_base64: Buffer.from(waveFile.toBuffer()).toString('base64'),
    duration_ms: Math.ceil((samples.length / sampleRate) * 1_000),
  };
}

async function generateAudio(voice: Voice, text: string): Promise<SpeechAudio> {
  const sentences = NON_LATIN_LETTER_PATTERN.test(text) ? [] : phonemizeText(text, voice);
  if (sentences.length === 0) throw new AppError('voice_unavailable', `voice_id=${voice.id} cannot pronounce the text`);
  const phonemeCodepoints = sentences.map((phonemes) =>
    phonemes.map((phoneme) => getPhonemeCodePoint(voice.phonemes.indexOf(phoneme))),
  );

  const model = await getModel(voice);
  // The engine prints `text` in its error messages, so it gets only the phonemes.
  const { samples, sampleRate } = await model.generateAsync({
    text: '',
    generationConfig: { phonemeCodepoints, sid: voice.speaker_index, speed: 1, silenceScale: 1 },
  });
  if (samples.length === 0) throw new AppError('voice_unavailable', `voice_id=${voice.id} generated no samples`);
  return encodeWav(samples, sampleRate);
}

/** The TVs of a unit request the same text at once and share one synthesis. Nothing is kept after it ends. */
export function synthesizeSpeech(voice: Voice, text: string): Promise<SpeechAudio> {
  const key = `${voice.id}/${text}`;
  let audio = pendingAudioByRequest.get(key);
  if (!audio) {
    audio = generateAudio(voice, text).finally(() => pendingAudioByRequest.delete(key));
    pendingAudioByRequest.set(key, audio);
  }
  return audio;
}
