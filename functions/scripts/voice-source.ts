// Reads and checks a voice in the format of MycroftAI/mimic3-voices.
import fs from 'node:fs';
import path from 'node:path';

import { onnx } from 'onnx-proto';
import { z } from 'zod';

import { getPrimarySubtag } from '@/domain/languages';

import { LANGUAGE_TABLES, VOICE_LANGUAGES } from '../src/speech/phoneme-tables';
import { FRAMING_PHONEMES, WORD_SEPARATOR } from '../src/speech/tokens';

const GIT_LFS_POINTER_PREFIX = 'version https://git-lfs';
const MODEL_INPUT_NAMES = 'input, input_lengths, scales';

const configSchema = z.object({
  text_language: z.string().transform(getPrimarySubtag).pipe(z.enum(VOICE_LANGUAGES)),
  phonemizer: z.string(),
  audio: z.object({ sample_rate: z.int().positive() }),
  model: z.object({ n_speakers: z.int().positive(), num_symbols: z.int().positive() }),
  phonemes: z.object({ blank_between: z.literal('tokens_and_words') }),
  inference: z
    .object({
      noise_scale: z.number().default(0.667),
      noise_w: z.number().default(0.8),
      length_scale: z.number().positive().default(1),
    })
    .prefault({}),
});

export type VoiceConfig = z.output<typeof configSchema>;

/** Parses `fileName` with `parse`, and names the file in any error. */
function parseSourceFile<Result>(directory: string, fileName: string, parse: (content: Buffer) => Result): Result {
  const filePath = path.join(directory, fileName);
  if (!fs.existsSync(filePath)) throw new Error(`${filePath} does not exist`);
  try {
    return parse(fs.readFileSync(filePath));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
    throw new Error(`${filePath} is invalid: ${cause}`);
  }
}

function parseConfig(content: Buffer): VoiceConfig {
  const config = configSchema.parse(JSON.parse(content.toString()));
  const { phonemizer } = LANGUAGE_TABLES[config.text_language];
  if (config.phonemizer !== phonemizer) {
    throw new Error(
      `text_language=${config.text_language} requires phonemizer=${phonemizer}, got ${config.phonemizer}`,
    );
  }
  return config;
}

/** Returns the phonemes indexed by id. Each line is `<id> <phoneme>`, and a line that starts with `#` is a comment. */
function parsePhonemes(content: Buffer, symbolCount: number): string[] {
  const lines = content.toString().split(/\r?\n/);
  const phonemes = lines
    .filter((line) => line !== '' && !line.startsWith('#'))
    .map((line, expectedId) => {
      const [id, phoneme] = line.split(' ');
      if (id !== String(expectedId) || !phoneme) throw new Error(`expected "${expectedId} <phoneme>", got "${line}"`);
      return phoneme;
    });
  const missingPhoneme = [...FRAMING_PHONEMES, WORD_SEPARATOR].find((phoneme) => !phonemes.includes(phoneme));
  if (missingPhoneme) throw new Error(`the phoneme "${missingPhoneme}" is missing`);
  if (phonemes.length > symbolCount) throw new Error(`${phonemes.length} phonemes exceed num_symbols=${symbolCount}`);
  return phonemes;
}

function parseModel(content: Buffer): onnx.ModelProto {
  if (content.toString('utf8', 0, GIT_LFS_POINTER_PREFIX.length) === GIT_LFS_POINTER_PREFIX) {
    throw new Error('it is a Git LFS pointer. Download the model with git lfs pull');
  }
  const model = onnx.ModelProto.decode(content);
  const inputNames = (model.graph?.input ?? []).map((input) => input.name).join(', ');
  if (!inputNames.startsWith(MODEL_INPUT_NAMES)) {
    throw new Error(`expected the inputs [${MODEL_INPUT_NAMES}], got [${inputNames}]`);
  }
  return model;
}

export function readVoiceSource(directory: string) {
  const config = parseSourceFile(directory, 'config.json', parseConfig);
  return {
    config,
    phonemes: parseSourceFile(directory, 'phonemes.txt', (content) => parsePhonemes(content, config.model.num_symbols)),
    model: parseSourceFile(directory, 'generator.onnx', parseModel),
  };
}
