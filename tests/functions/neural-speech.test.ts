import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { MAX_SPEECH_TEXT_LENGTH } from '@/domain/callables/speech';

import { getRuntimeDirectory, ROOT_DIRECTORY } from '../../dev/emulators/paths';
import { createEmptyTestOrganisation, createFunctionCaller, emulatorAdmin } from '../support/test-organisation';
import { testPorts } from '../support/test-ports';
import {
  decodeTones,
  getTestVoiceDirectory,
  installTestVoice,
  removeTestVoice,
  TEST_VOICE_ID,
  writeVoiceSource,
} from '../support/test-voice';

const COPIED_VOICE_ID = 'en-unprepared';

let organisation;

beforeAll(async () => {
  installTestVoice();
  organisation = await createEmptyTestOrganisation();
});

afterEach(() => removeTestVoice(COPIED_VOICE_ID));
afterAll(() => removeTestVoice());

function requestSpeech(fields = {}, { callFunction } = organisation.display) {
  return callFunction('neuralSpeech', { text: 'Go', voice_id: TEST_VOICE_ID, language: 'en', ...fields });
}

describe('neuralSpeech', () => {
  test('gives the model the sequence that a voice is trained on', async () => {
    const { wav_base64 } = await requestSpeech({ text: 'Room 2' });

    expect(decodeTones(wav_base64)).toBe('^ _ ɹ _ ˈ _ u _ m _ # _ t _ ˈ _ u _ # _ · _ · _ # _ $');
  });

  test('reports the duration of the audio', async () => {
    const { wav_base64, duration_ms } = await requestSpeech();

    const toneCount = decodeTones(wav_base64).split(' ').length;
    expect(duration_ms).toBe(Math.ceil((toneCount * 512) / 22.05));
  });

  test('speaks every sentence', async () => {
    const { wav_base64 } = await requestSpeech({ text: 'Hello. Please go.' });

    expect(decodeTones(wav_base64).match(/\$/g)).toHaveLength(2);
  });

  test("uses a voice of the language when voice_id is ''", async () => {
    expect(await requestSpeech({ voice_id: '' })).toEqual(await requestSpeech());
  });

  test('serves concurrent requests of one account', async () => {
    const results = await Promise.allSettled([requestSpeech(), requestSpeech(), requestSpeech()]);

    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'fulfilled']);
  });

  test.each([
    ['an unknown voice', { voice_id: 'en-missing' }],
    ['a path as the voice', { voice_id: `../voices/${TEST_VOICE_ID}` }],
    ['a voice of another language', { language: 'es' }],
    ['a language with no voice', { voice_id: '', language: 'ar' }],
    ['a name in another script', { text: '李明, please go to Room 2' }],
    ['text with nothing to pronounce', { text: '...' }],
  ])('refuses %s', async (_case, fields) => {
    await expect(requestSpeech(fields)).rejects.toMatchObject({ reason: 'voice_unavailable' });
  });

  test.each([
    ['blank', '  '],
    ['oversized', 'a'.repeat(MAX_SPEECH_TEXT_LENGTH + 1)],
  ])('refuses %s text', async (_case, text) => {
    await expect(requestSpeech({ text })).rejects.toMatchObject({ reason: 'invalid_input', params: { field: 'text' } });
  });

  test('refuses a signed-out caller', async () => {
    await expect(requestSpeech({}, { callFunction: createFunctionCaller(null) })).rejects.toMatchObject({
      reason: 'unauthenticated',
    });
  });

  test('refuses a caller whose rate limit is reached', async () => {
    const batch = emulatorAdmin.firestore.batch();
    for (let shardIndex = 0; shardIndex < 16; shardIndex += 1) {
      const subjectHash = createHash('sha256').update(`${organisation.operator.id}/${shardIndex}`).digest('hex');
      const counterRef = emulatorAdmin.firestore.doc(`rateLimits/neural-speech-${subjectHash}`);
      batch.set(counterRef, { count: 20, expires_at: new Date(Date.now() + 600_000) });
    }
    await batch.commit();

    await expect(requestSpeech({}, organisation.operator)).rejects.toMatchObject({ reason: 'rate_limited' });
  });

  test('refuses a model that was replaced with one without metadata', async () => {
    const voiceDirectory = getTestVoiceDirectory(COPIED_VOICE_ID);
    fs.cpSync(getTestVoiceDirectory(), voiceDirectory, { recursive: true });
    const sourceDirectory = writeVoiceSource(voiceDirectory);
    fs.copyFileSync(path.join(sourceDirectory, 'generator.onnx'), path.join(voiceDirectory, 'model.onnx'));

    await expect(requestSpeech({ voice_id: COPIED_VOICE_ID })).rejects.toMatchObject({ reason: 'voice_unavailable' });
  });

  test('does not log the text', async () => {
    await requestSpeech({ text: 'Zebedee Quillfeather' });
    await requestSpeech({ text: 'Zebedee 李' }).catch(() => {});

    const log = fs.readFileSync(path.join(getRuntimeDirectory(testPorts), 'emulators.log'), 'utf8');
    expect(log).toContain('neuralSpeech');
    expect(log).not.toContain('Zebedee');
  });

  test('does not load the engine with the functions bundle', () => {
    const script = "require('./functions/lib'); console.log(Object.keys(require.cache).join('\\n'))";

    const modulePaths = execFileSync('node', ['-e', script], { cwd: ROOT_DIRECTORY, encoding: 'utf8' });

    expect(modulePaths).toContain('firebase-functions');
    expect(modulePaths).not.toMatch(/sherpa-onnx|piper-phonemize|wavefile/);
  });
});

describe('listVoices', () => {
  test('lists an imported voice', async () => {
    const { voices } = await organisation.admin.callFunction('listVoices', {});

    expect(voices).toContainEqual({ id: TEST_VOICE_ID, name: 'Test tones', language: 'en' });
  });

  test('omits a directory that was not imported', async () => {
    fs.mkdirSync(getTestVoiceDirectory(COPIED_VOICE_ID));

    const { voices } = await organisation.admin.callFunction('listVoices', {});

    expect(voices.map(({ id }) => id)).not.toContain(COPIED_VOICE_ID);
  });

  test.each(['operator', 'display'])('refuses the %s role', async (role) => {
    await expect(organisation[role].callFunction('listVoices', {})).rejects.toMatchObject({
      reason: 'permission_denied',
    });
  });
});
