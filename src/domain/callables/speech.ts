import { z } from 'zod';

import { buildTextSchema } from '../input-schemas';
import { LANGUAGES } from '../languages';
import type { Contract } from './contract';

/** Fits a 200-character template with the longest customer name, spelled code and service point label. */
export const MAX_SPEECH_TEXT_LENGTH = 400;

const voiceSchema = z.object({ id: z.string(), name: z.string(), language: z.enum(LANGUAGES) });

export const speechContracts = {
  neuralSpeech: {
    access: 'staff',
    input: z.object({
      text: buildTextSchema(MAX_SPEECH_TEXT_LENGTH).min(1),
      /** An empty string selects the first installed voice of `language`. */
      voice_id: z.string().max(100),
      language: z.enum(LANGUAGES),
    }),
    output: z.object({ wav_base64: z.string().min(1), duration_ms: z.number().positive() }),
  },
  listVoices: {
    access: 'admin',
    input: z.object({}),
    output: z.object({ voices: z.array(voiceSchema) }),
  },
} satisfies Record<string, Contract>;

export type SpeechErrorReason = 'voice_unavailable';
