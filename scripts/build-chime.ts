// Synthesizes assets/sounds/chime.wav, the three rising notes that precede a spoken call.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';

const OUTPUT_PATH = path.resolve(__dirname, '../assets/sounds/chime.wav');
const SAMPLE_RATE = 22_050;
const DURATION_SECONDS = 1.1;
const ATTACK_SECONDS = 0.006;
const FADE_OUT_SECONDS = 0.25;
const PEAK_AMPLITUDE = 0.6 * 32_767;

/** A C major triad: C5, E5, G5. */
const NOTES = [
  { frequencyHz: 523.25, startSeconds: 0 },
  { frequencyHz: 659.26, startSeconds: 0.2 },
  { frequencyHz: 783.99, startSeconds: 0.4 },
];

/** The partials of a struck bar: the higher ones are weaker and decay faster. */
const PARTIALS = [
  { frequencyRatio: 1, amplitude: 1, decaySeconds: 0.32 },
  { frequencyRatio: 2, amplitude: 0.2, decaySeconds: 0.16 },
  { frequencyRatio: 4, amplitude: 0.08, decaySeconds: 0.06 },
];

function getNoteSample(frequencyHz: number, elapsedSeconds: number): number {
  if (elapsedSeconds < 0) return 0;
  let sample = 0;
  for (const { frequencyRatio, amplitude, decaySeconds } of PARTIALS) {
    const phase = 2 * Math.PI * frequencyHz * frequencyRatio * elapsedSeconds;
    sample += amplitude * Math.exp(-elapsedSeconds / decaySeconds) * Math.sin(phase);
  }
  return sample * Math.min(1, elapsedSeconds / ATTACK_SECONDS);
}

function getChimeSample(timeSeconds: number): number {
  let sample = 0;
  for (const note of NOTES) sample += getNoteSample(note.frequencyHz, timeSeconds - note.startSeconds);
  return sample * Math.min(1, (DURATION_SECONDS - timeSeconds) / FADE_OUT_SECONDS);
}

const sampleCount = Math.round(DURATION_SECONDS * SAMPLE_RATE);
const samples = Array.from({ length: sampleCount }, (_, index) => getChimeSample(index / SAMPLE_RATE));
const gain = PEAK_AMPLITUDE / Math.max(...samples.map(Math.abs));
const pcmSamples = samples.map((sample) => Math.round(sample * gain));

const waveFile = new WaveFile();
waveFile.fromScratch(1, SAMPLE_RATE, '16', pcmSamples);
writeFileSync(OUTPUT_PATH, waveFile.toBuffer());
