import { z } from 'zod';

import type { Contract } from './contract';

export const speechContracts = {
  listVoices: {
    access: 'admin',
    input: z.object({}),
    output: z.object({ voices: z.array(z.object({ id: z.string(), name: z.string(), language: z.string() })) }),
  },
} satisfies Record<string, Contract>;

export type SpeechErrorReason = 'voice_unavailable';
