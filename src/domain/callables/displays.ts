import { z } from 'zod';

import { idSchema } from '../input-schemas';
import type { Contract } from './contract';

export const displayContracts = {
  recordDisplayHeartbeat: {
    access: 'staff',
    input: z.object({ device_id: z.uuid(), unit_id: idSchema, has_audio: z.boolean() }),
    output: z.object({}),
  },
} satisfies Record<string, Contract>;
