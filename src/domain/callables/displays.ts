import { z } from 'zod';

import { idSchema } from '../input-schemas';
import type { Contract } from './contract';

export const displayContracts = {
  recordDisplayHeartbeat: {
    access: 'staff',
    input: z.object({ device_id: z.uuid(), unit_id: idSchema, has_audio: z.boolean() }),
    // `is_removed` tells a display that an admin has removed it, so it signs out.
    output: z.object({ is_removed: z.boolean().default(false) }),
  },
} satisfies Record<string, Contract>;
