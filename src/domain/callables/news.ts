import { z } from 'zod';

import { LANGUAGES } from '../languages';
import type { Contract } from './contract';

export const newsContracts = {
  listNewsFeeds: {
    access: 'admin',
    input: z.object({}),
    output: z.object({ feeds: z.array(z.object({ id: z.string(), source: z.string(), language: z.enum(LANGUAGES) })) }),
  },
} satisfies Record<string, Contract>;

export type NewsErrorReason = 'news_unavailable';
