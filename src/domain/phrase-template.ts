import { z } from 'zod';

import type { Language } from './languages';
import { normalizeText } from './text';

export const MAX_TEMPLATE_LENGTH = 200;

export const PLACEHOLDERS = ['{name}', '{code}', '{room}'] as const;
type Placeholder = (typeof PLACEHOLDERS)[number];

/** No template has an article before {room}, whose grammatical gender is unknown. */
export const DEFAULT_TEMPLATES: Record<Language, string> = {
  en: '{name}, please go to {room}',
  es: '{name}, por favor diríjase a {room}',
  'pt-BR': '{name}, por favor dirija-se a {room}',
  fr: '{name}, veuillez vous présenter : {room}',
  it: '{name}, si prega di recarsi presso {room}',
  ar: '{name}، يرجى التوجه إلى {room}',
};

const KNOWN_PLACEHOLDER_PATTERN = /\{\s*(name|code|room)\s*\}/gi;
/** A word in braces, also one whose opening or closing brace is missing. */
const BRACED_TEXT_PATTERN = /\{[^{}]*\}|\{[^{}\s]*|[^{}\s]*\}/;

/** Returns `template` on one line, with `{ Room }` as `{room}`. */
export function normalizeTemplate(template: string): string {
  return normalizeText(template).replace(KNOWN_PLACEHOLDER_PATTERN, (_match, name) => `{${name.toLowerCase()}}`);
}

/** Returns the template that a display uses: the default of `language` if `template` is too long or lacks {room}. */
export function resolveTemplate(template: string, language: Language): string {
  const normalized = normalizeTemplate(template);
  const isUsable = normalized.length <= MAX_TEMPLATE_LENGTH && normalized.includes('{room}');
  return isUsable ? normalized : DEFAULT_TEMPLATES[language];
}

/** Substitutes in one pass, so a value that contains a placeholder or `$&` stays that text. */
export function renderTemplate(template: string, values: Record<Placeholder, string>): string {
  return template.replace(KNOWN_PLACEHOLDER_PATTERN, (placeholder) => values[placeholder as Placeholder]);
}

/** Removes {name}, and the brackets and separators that would remain around it. */
export function removeNamePlaceholder(template: string): string {
  return template
    .replace(/\s*(\(\{name\}\)|\{name\})/g, '')
    .replace(/\s*[,،:;–—-](?=\s*([,،:;.!?]|$))/g, '')
    .replace(/^[\s,،:;.!–—-]+/, '');
}

/** Returns the params of the first issue. The issue has no `message`, which would override the form's translation. */
function findIssueParams(template: string): Record<string, string> | null {
  const placeholder = BRACED_TEXT_PATTERN.exec(template.replace(KNOWN_PLACEHOLDER_PATTERN, ' '))?.[0];
  if (placeholder !== undefined) return { messageKey: 'management.template.unknownPlaceholder', placeholder };
  if (!template.includes('{room}')) return { messageKey: 'management.template.missingRoom' };
  const hasSubject = template.includes('{name}') || template.includes('{code}');
  return hasSubject ? null : { messageKey: 'management.template.missingSubject' };
}

/** A template as an admin types it. `{ Room }` becomes `{room}`, and empty selects the language's default. */
export const phraseTemplateSchema = z
  .string()
  .overwrite(normalizeTemplate)
  .max(MAX_TEMPLATE_LENGTH, { abort: true })
  .superRefine((template, context) => {
    const params = template === '' ? null : findIssueParams(template);
    if (params) context.addIssue({ code: 'custom', params });
  });
