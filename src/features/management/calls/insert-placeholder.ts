export interface TextSelection {
  start: number;
  end: number;
}

/** Replaces `selection` with `placeholder`, separated from adjacent words by spaces. */
export function insertPlaceholder(template: string, placeholder: string, selection: TextSelection) {
  const prefix = template.slice(0, selection.start);
  const suffix = template.slice(selection.end);
  const leadingSpace = /[^\s(\p{Cf}]$/u.test(prefix) ? ' ' : '';
  const trailingSpace = /^[\p{L}\p{N}{]/u.test(suffix) ? ' ' : '';
  const textBeforeCaret = prefix + leadingSpace + placeholder;
  return { template: textBeforeCaret + trailingSpace + suffix, caretIndex: textBeforeCaret.length };
}
