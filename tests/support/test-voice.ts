// A generated stand-in for a trained voice. Its model plays one tone for each phoneme id and cannot speak.
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { onnx } from 'onnx-proto';
import { WaveFile } from 'wavefile';

import { getVoicesDirectory } from '../../dev/emulators/emulator-project';
import { ROOT_DIRECTORY } from '../../dev/emulators/paths';
import { testPorts } from './test-ports';

export const TEST_VOICE_ID = 'en-test-tones';
export const ENGLISH_PHONEMES =
  '_ ^ $ # · ˈ ˌ i ɪ ɛ æ ɑ ɔ ʊ u ʌ ə ɚ eɪ aɪ ɔɪ aʊ oʊ p b t d k ɡ t͡ʃ d͡ʒ f v θ ð s z ʃ ʒ h m n ŋ l ɹ j w'.split(' ');

const SAMPLE_RATE = 22_050;
const TONE_SAMPLE_COUNT = 512;
const { FLOAT, INT64 } = onnx.TensorProto.DataType;

function buildValueInfo(name, elemType, dimensionNames) {
  return { name, type: { tensorType: { elemType, shape: { dim: dimensionNames.map((dimParam) => ({ dimParam })) } } } };
}

/** The tone of phoneme `id` is `id + 1` cycles of a cosine. */
function buildToneModel(speakerCount) {
  const phases = Array.from({ length: TONE_SAMPLE_COUNT }, (_, index) => (2 * Math.PI * index) / TONE_SAMPLE_COUNT);
  const castToFloat = { name: 'to', type: onnx.AttributeProto.AttributeType.INT, i: FLOAT };
  const graph = {
    name: 'tones',
    input: [
      buildValueInfo('input', INT64, ['batch', 'phonemes']),
      buildValueInfo('input_lengths', INT64, ['batch']),
      buildValueInfo('scales', FLOAT, ['scales']),
      ...(speakerCount > 1 ? [buildValueInfo('sid', INT64, ['batch'])] : []),
    ],
    output: [buildValueInfo('output', FLOAT, ['batch', 'channels', 'samples'])],
    initializer: [
      { name: 'one', dataType: FLOAT, dims: [1], floatData: [1] },
      { name: 'phases', dataType: FLOAT, dims: [TONE_SAMPLE_COUNT], floatData: phases },
      { name: 'column_shape', dataType: INT64, dims: [2], int64Data: [-1, 1] },
      { name: 'output_shape', dataType: INT64, dims: [3], int64Data: [1, 1, -1] },
    ],
    node: [
      { opType: 'Cast', input: ['input'], output: ['ids'], attribute: [castToFloat] },
      { opType: 'Add', input: ['ids', 'one'], output: ['cycle_counts'] },
      { opType: 'Reshape', input: ['cycle_counts', 'column_shape'], output: ['column'] },
      { opType: 'Mul', input: ['column', 'phases'], output: ['angles'] },
      { opType: 'Cos', input: ['angles'], output: ['tones'] },
      { opType: 'Reshape', input: ['tones', 'output_shape'], output: ['output'] },
    ],
  };
  return onnx.ModelProto.encode({ irVersion: 7, opsetImport: [{ version: 13 }], graph }).finish();
}

/** Writes the voice as a deployer downloads one, and returns its directory. `config` overrides config.json. */
export function writeVoiceSource(parentDirectory, { speakerCount = 1, config = {} } = {}) {
  const directory = path.join(parentDirectory, 'test-tones');
  const files = {
    'generator.onnx': buildToneModel(speakerCount),
    'phonemes.txt': ENGLISH_PHONEMES.map((phoneme, id) => `${id} ${phoneme}\n`).join(''),
    'config.json': JSON.stringify({
      text_language: 'en_US',
      phonemizer: 'gruut',
      audio: { sample_rate: SAMPLE_RATE },
      model: { n_speakers: speakerCount, num_symbols: ENGLISH_PHONEMES.length },
      phonemes: { blank_between: 'tokens_and_words' },
      ...config,
    }),
  };
  fs.mkdirSync(directory, { recursive: true });
  for (const [fileName, content] of Object.entries(files)) fs.writeFileSync(path.join(directory, fileName), content);
  return directory;
}

/** Runs `npm run voice:import` and returns its `status`, `stdout` and `stderr`. */
export function runVoiceImport(voicesDirectory, args) {
  return spawnSync('npm', ['run', '--silent', 'voice:import', '--', ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, VOICES_DIRECTORY: voicesDirectory },
    encoding: 'utf8',
  });
}

export function getTestVoiceDirectory(id = TEST_VOICE_ID) {
  return path.join(getVoicesDirectory(testPorts), id);
}

/** Imports the voice for the test emulators. */
export function installTestVoice() {
  const parentDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'beckon-voice-'));
  const args = [writeVoiceSource(parentDirectory), '--name', 'Test tones'];
  const { status, stderr } = runVoiceImport(getVoicesDirectory(testPorts), args);
  fs.rmSync(parentDirectory, { recursive: true });
  if (status !== 0) throw new Error(`voice:import exited with status ${status}: ${stderr}`);
}

export function removeTestVoice(id = TEST_VOICE_ID) {
  fs.rmSync(getTestVoiceDirectory(id), { recursive: true, force: true });
}

/** Returns the phonemes that the model received for `wavBase64`, space-separated. */
export function decodeTones(wavBase64) {
  const samples = new WaveFile(Buffer.from(wavBase64, 'base64')).getSamples();
  const phonemes = [];
  for (let startIndex = 0; startIndex < samples.length; startIndex += TONE_SAMPLE_COUNT) {
    const tone = samples.slice(startIndex, startIndex + TONE_SAMPLE_COUNT);
    const cycleCount = tone.filter((sample, index) => sample < 0 && tone[index - 1] >= 0).length;
    phonemes.push(ENGLISH_PHONEMES[cycleCount - 1]);
  }
  return phonemes.join(' ');
}
