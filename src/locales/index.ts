import type { Language } from '@/domain/languages';

import { messages as ar } from './ar';
import { messages as en } from './en';
import { messages as es } from './es';
import { messages as fr } from './fr';
import { messages as it } from './it';
import { messages as ptBr } from './pt-BR';

/** The dotted path of each message. An object with an `other` form is one pluralized message. */
type MessagePaths<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | { other: string }
    ? Key
    : `${Key}.${MessagePaths<Messages[Key]>}`;
}[keyof Messages & string];

export type TranslationKey = MessagePaths<typeof en>;

export const messagesByLanguage = { en, es, 'pt-BR': ptBr, fr, it, ar } satisfies Record<Language, object>;
