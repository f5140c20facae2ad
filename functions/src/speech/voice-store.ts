import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { warn as logWarning } from 'firebase-functions/logger';
import { z } from 'zod';

import { VOICE_LANGUAGES } from './phoneme-tables';

/** The files that `npm run voice:import` writes to `<voices directory>/<voice id>/`. */
export const VOICE_FILES = { manifest: 'voice.json', model: 'model.onnx', tokens: 'tokens.txt' };

const manifestSchema = z.object({
  name: z.string(),
  language: z.enum(VOICE_LANGUAGES),
  model_sha256: z.string(),
  speaker_index: z.number(),
  /** The model's phonemes, indexed by id. */
  phonemes: z.array(z.string()),
  noise_scale: z.number(),
  noise_w: z.number(),
  length_scale: z.number(),
});

export type VoiceManifest = z.infer<typeof manifestSchema>;
export type Voice = VoiceManifest & { id: string; directory: string };

/** Resolves VOICES_DIRECTORY against `functionsDirectory`, which is a deployed function's working directory. */
export function getVoicesDirectory(functionsDirectory = process.cwd()): string {
  return path.resolve(functionsDirectory, process.env.VOICES_DIRECTORY || 'voices');
}

export async function computeFileSha256(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath), hash);
  return hash.digest('hex');
}

async function readVoice(voicesDirectory: string, id: string): Promise<Voice | null> {
  const directory = path.join(voicesDirectory, id);
  try {
    const manifestJson = await readFile(path.join(directory, VOICE_FILES.manifest), 'utf8');
    return { ...manifestSchema.parse(JSON.parse(manifestJson)), id, directory };
  } catch {
    logWarning(`Skipped ${directory}: it has no valid ${VOICE_FILES.manifest}. Import it with npm run voice:import.`);
    return null;
  }
}

/** Returns the imported voices, ordered by id. */
export async function readVoices(voicesDirectory: string): Promise<Voice[]> {
  if (!existsSync(voicesDirectory)) return [];
  const ids = (await readdir(voicesDirectory)).filter((name) => !name.startsWith('.')).sort();
  const voices = await Promise.all(ids.map((id) => readVoice(voicesDirectory, id)));
  return voices.filter((voice) => voice !== null);
}
