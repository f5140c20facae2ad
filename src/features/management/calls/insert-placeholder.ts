export interface TextSelection {
  start: number;
  end: number;
}

/** Replaces `selection` with `placeholder`, set off from neighbouring words by spaces. */
export function insertPlaceholder(template: string, placeholder: string, selection: TextSelection) {
  const before = template.slice(0, selection.start);
  const after = template.slice(selection.end);
  const head = before + (/[^\s(]$/.test(before) ? ' ' : '') + placeholder;
  return { template: head + (/^[\p{L}\p{N}{]/u.test(after) ? ' ' : '') + after, caretIndex: head.length };
}
