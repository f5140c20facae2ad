import { z } from 'zod';

import { emailSchema } from '@/domain/input-schemas';

export const MIN_PASSWORD_LENGTH = 8;
/** The longest password that Firebase Authentication accepts. */
const MAX_PASSWORD_LENGTH = 4096;

// A password is never trimmed: its spaces are part of it.
const passwordSchema = z.string().max(MAX_PASSWORD_LENGTH);

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema.min(1) });
export const signUpSchema = z.object({ email: emailSchema, password: passwordSchema.min(MIN_PASSWORD_LENGTH) });
export const resetPasswordSchema = z.object({ email: emailSchema });

export type Credentials = z.output<typeof signInSchema>;
