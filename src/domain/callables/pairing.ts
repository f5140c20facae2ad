import { z } from 'zod';

import { deviceCodeSchema } from '../device-code';
import { buildTextSchema, idSchema } from '../input-schemas';
import type { Contract } from './contract';

/** 256 bits in base64url. */
const deviceSecretSchema = z.string().regex(/^[\w-]{43}$/);

export const pairingContracts = {
  deviceCodeStart: {
    access: 'public',
    input: z.object({}),
    // A duration, not a time, because the display's clock may be wrong.
    output: z.object({ code: z.string(), device_secret: z.string(), expires_in_ms: z.number() }),
  },
  deviceCodeStatus: {
    access: 'public',
    input: z.object({ code: deviceCodeSchema, device_secret: deviceSecretSchema }),
    output: z.discriminatedUnion('status', [
      z.object({ status: z.literal('pending') }),
      z.object({ status: z.literal('expired') }),
      z.object({
        status: z.literal('approved'),
        custom_token: z.string(),
        user_id: z.string(),
        unit_id: z.string().nullable(),
      }),
    ]),
  },
  approveDeviceCode: {
    access: 'operator',
    input: z.object({
      code: deviceCodeSchema,
      name: buildTextSchema(60).min(1),
      // Null leaves the choice to the display's Unit picker.
      unit_id: idSchema.nullable().default(null),
    }),
    output: z.object({ user_id: z.string(), name: z.string() }),
  },
} satisfies Record<string, Contract>;

export type PairingErrorReason = 'device_code_not_found' | 'device_code_expired' | 'device_code_used';
