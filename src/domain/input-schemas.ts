import { z } from 'zod';

import { normalizeText } from './text';

/** A Firestore document id. The pattern excludes `/`, so an id cannot address another collection. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

export const emailSchema = z.string().trim().toLowerCase().min(1).max(254).pipe(z.email());

/** A single line of typed text, normalized before its length is checked. */
export function buildTextSchema(maxLength: number) {
  return z.string().overwrite(normalizeText).max(maxLength);
}
