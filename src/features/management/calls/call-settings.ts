import type { z } from 'zod';

import { unitSettingsFieldsSchema } from '@/domain/callables/admin';

export const callSettingsSchema = unitSettingsFieldsSchema.omit({ max_name_visibility: true, news_feed_id: true });

export type CallSettings = z.output<typeof callSettingsSchema>;
