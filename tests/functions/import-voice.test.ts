import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { runVoiceImport, TEST_VOICE_ID, writeVoiceSource } from '../support/test-voice';

let workDirectory;
let voicesDirectory;

beforeEach(() => {
  workDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'beckon-import-'));
  voicesDirectory = path.join(workDirectory, 'voices');
  fs.mkdirSync(voicesDirectory);
});

afterEach(() => fs.rmSync(workDirectory, { recursive: true }));

function expectImportError(args, expectedMessage) {
  const { status, stderr } = runVoiceImport(voicesDirectory, args);
  expect({ status, stderr }).toEqual({ status: 1, stderr: expect.stringMatching(expectedMessage) });
  expect(fs.readdirSync(voicesDirectory)).toEqual([]);
}

test('installs the voice with its licence and a sample', () => {
  const sourceDirectory = writeVoiceSource(workDirectory);
  fs.writeFileSync(path.join(sourceDirectory, 'LICENSE'), 'Public domain');

  runVoiceImport(voicesDirectory, [sourceDirectory]);

  expect(fs.readdirSync(path.join(voicesDirectory, TEST_VOICE_ID)).sort()).toEqual([
    'LICENSE',
    'model.onnx',
    'sample.wav',
    'tokens.txt',
    'voice.json',
  ]);
});

test('installs the chosen speaker of a multi-speaker model', () => {
  runVoiceImport(voicesDirectory, [writeVoiceSource(workDirectory, { speakerCount: 3 }), '--speaker', '2']);

  const manifestJson = fs.readFileSync(path.join(voicesDirectory, `${TEST_VOICE_ID}-2`, 'voice.json'), 'utf8');
  expect(JSON.parse(manifestJson).speaker_index).toBe(2);
});

test('refuses a speaker that the model lacks', () => {
  expectImportError([writeVoiceSource(workDirectory), '--speaker', '1'], '--speaker must be below 1');
});

test('names a missing file', () => {
  expectImportError([workDirectory], 'config.json does not exist');
});

test('refuses a language with no phoneme table', () => {
  expectImportError([writeVoiceSource(workDirectory, { config: { text_language: 'de_DE' } })], 'text_language');
});

test('refuses a phonemizer with no phoneme table', () => {
  expectImportError([writeVoiceSource(workDirectory, { config: { phonemizer: 'symbols' } })], 'phonemizer=gruut');
});

test.each([
  ['a Git LFS pointer', () => 'version https://git-lfs.github.com/spec/v1\n', 'git lfs pull'],
  ['a truncated model', (model) => model.subarray(0, 500), 'generator.onnx is invalid'],
])('refuses %s', (_fault, corruptModel, expectedMessage) => {
  const sourceDirectory = writeVoiceSource(workDirectory);
  const modelPath = path.join(sourceDirectory, 'generator.onnx');
  fs.writeFileSync(modelPath, corruptModel(fs.readFileSync(modelPath)));

  expectImportError([sourceDirectory], expectedMessage);
});
