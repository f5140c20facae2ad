import { z } from 'zod';

import { NAME_PRIVACIES, overlaySecondsSchema, repeatSchema } from './documents';

/** A display's local settings. Each field falls back on its own, so one invalid value loses no other. */
export const deviceConfigSchema = z.object({
  unit_id: z.string().nullable().catch(null),
  volume: z.int().min(0).max(100).catch(80),
  news_enabled: z.boolean().catch(true),
  privacy: z.enum(NAME_PRIVACIES).catch('initial'),
  large_text: z.boolean().catch(false),
  // Null follows the unit's settings.
  repeat: repeatSchema.nullable().catch(null),
  overlay_seconds: overlaySecondsSchema.nullable().catch(null),
});

export type DeviceConfig = z.output<typeof deviceConfigSchema>;
