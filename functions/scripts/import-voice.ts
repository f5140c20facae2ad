// Checks a downloaded voice and installs it for neuralSpeech. See docs/voices.md.
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { onnx } from 'onnx-proto';

import { synthesizeSpeech } from '../src/speech/engine';
import { LANGUAGE_TABLES } from '../src/speech/phoneme-tables';
import { buildTokensFile } from '../src/speech/tokens';
import { computeFileSha256, getVoicesDirectory, VOICE_FILES, type VoiceManifest } from '../src/speech/voice-store';
import { readVoiceSource, type VoiceConfig } from './voice-source';

const USAGE = 'Usage: npm run voice:import -- <directory> [--name <name>] [--speaker <index>]';
const CREDIT_FILES = ['LICENSE', 'SOURCE'];
const SAMPLE_FILE = 'sample.wav';
const SAMPLE_TEXT = 'Maria, A-0-4-2.';

function parseArguments() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { name: { type: 'string' }, speaker: { type: 'string', default: '0' } },
  });
  const [directory] = positionals;
  if (!directory || positionals.length > 1 || !/^\d+$/.test(values.speaker)) throw new Error(USAGE);
  // npm runs a script in the project root and gives the caller's directory as INIT_CWD.
  const sourceDirectory = path.resolve(process.env.INIT_CWD ?? '.', directory);
  return { sourceDirectory, name: values.name?.trim(), speakerIndex: Number(values.speaker) };
}

/** Returns `model` with the metadata that the engine requires. */
function encodeModel(model: onnx.ModelProto, config: VoiceConfig): Uint8Array {
  const metadata = {
    model_type: 'vits',
    comment: 'piper',
    language: config.text_language,
    voice: LANGUAGE_TABLES[config.text_language].espeakVoice,
    n_speakers: config.model.n_speakers,
    sample_rate: config.audio.sample_rate,
  };
  model.metadataProps = Object.entries(metadata).map(([key, value]) => ({ key, value: String(value) }));
  return onnx.ModelProto.encode(model).finish();
}

async function importVoice(): Promise<void> {
  const { sourceDirectory, name, speakerIndex } = parseArguments();
  const { config, phonemes, model } = readVoiceSource(sourceDirectory);
  const speakerCount = config.model.n_speakers;
  if (speakerIndex >= speakerCount) throw new Error(`--speaker must be below ${speakerCount}, got ${speakerIndex}`);

  const baseName = path.basename(sourceDirectory) + (speakerCount > 1 ? `-${speakerIndex}` : '');
  const id = `${config.text_language}-${baseName.replace(/[^\w-]+/g, '-')}`;
  const voicesDirectory = getVoicesDirectory(path.resolve(__dirname, '..'));
  const voiceDirectory = path.join(voicesDirectory, id);

  // The voice is built in a hidden directory, so a failed import leaves an installed voice as it was.
  const stagingDirectory = path.join(voicesDirectory, `.${id}`);
  const getStagingPath = (fileName: string) => path.join(stagingDirectory, fileName);
  fs.mkdirSync(stagingDirectory, { recursive: true });
  try {
    fs.writeFileSync(getStagingPath(VOICE_FILES.model), encodeModel(model, config));
    fs.writeFileSync(getStagingPath(VOICE_FILES.tokens), buildTokensFile(phonemes));
    const manifest: VoiceManifest = {
      name: name || baseName,
      language: config.text_language,
      model_sha256: await computeFileSha256(getStagingPath(VOICE_FILES.model)),
      speaker_index: speakerIndex,
      phonemes,
      ...config.inference,
    };
    fs.writeFileSync(getStagingPath(VOICE_FILES.manifest), JSON.stringify(manifest, null, 2));
    for (const fileName of CREDIT_FILES) {
      const sourcePath = path.join(sourceDirectory, fileName);
      if (fs.existsSync(sourcePath)) fs.copyFileSync(sourcePath, getStagingPath(fileName));
    }

    const sample = await synthesizeSpeech({ ...manifest, id, directory: stagingDirectory }, SAMPLE_TEXT);
    fs.writeFileSync(getStagingPath(SAMPLE_FILE), sample.wav_base64, 'base64');

    fs.rmSync(voiceDirectory, { recursive: true, force: true });
    fs.renameSync(stagingDirectory, voiceDirectory);
  } finally {
    fs.rmSync(stagingDirectory, { recursive: true, force: true });
  }
  console.log(`Imported ${id}. Listen to ${path.join(voiceDirectory, SAMPLE_FILE)}, then deploy the functions.`);
}

importVoice().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
