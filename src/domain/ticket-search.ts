import type { Ticket } from './documents';
import { foldText } from './text';
import { normalizeTicketCode } from './ticket-code';

type SearchableTicket = Pick<Ticket, 'code' | 'customer_name'>;

/** A hyphen before a letter separates words, so "anne-marie" finds "Anne Marie" and "a-05" stays one code. */
const HYPHEN_PATTERN = /\p{Pd}(?=\p{L})/gu;

/** Letters that have no Unicode decomposition, as they are typed on a keyboard that lacks them. */
const LETTER_SUBSTITUTES: Record<string, string> = { æ: 'ae', đ: 'd', ı: 'i', ł: 'l', ø: 'o', œ: 'oe', ß: 'ss' };

/** Returns the folded words of `text` without punctuation, so "O’Brien" equals "o'brien". */
function splitSearchWords(text: string): string[] {
  return foldText(text)
    .replace(/[^\p{L}\p{N} ]/gu, '')
    .replace(/[^ -~]/g, (letter) => LETTER_SUBSTITUTES[letter] ?? letter)
    .split(' ')
    .filter((word) => word !== '');
}

// Listeners keep the identity of unchanged tickets, so each ticket is folded once and not on every keystroke.
const searchTextByTicket = new WeakMap<SearchableTicket, string>();

function getSearchText(ticket: SearchableTicket): string {
  const text =
    searchTextByTicket.get(ticket) ?? splitSearchWords(`${ticket.code} ${ticket.customer_name ?? ''}`).join(' ');
  searchTextByTicket.set(ticket, text);
  return text;
}

/**
 * Returns the tickets whose name or code contains every word of `query`, ignoring case, accents and punctuation.
 * A blank `query` returns `tickets`.
 */
export function searchTickets<Item extends SearchableTicket>(tickets: readonly Item[], query: string): readonly Item[] {
  const words = splitSearchWords(query.replace(HYPHEN_PATTERN, ' '));
  if (words.length === 0) return tickets;
  const typedCode = normalizeTicketCode(query);
  return tickets.filter(
    (ticket) => ticket.code.includes(typedCode) || words.every((word) => getSearchText(ticket).includes(word)),
  );
}
