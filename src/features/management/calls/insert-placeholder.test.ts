import { insertPlaceholder } from './insert-placeholder';

test.each([
  ['into empty text', '', 0, 0, '{room}'],
  ['after a word', 'Go to', 5, 5, 'Go to {room}'],
  ['before a word', 'is free', 0, 0, '{room} is free'],
  ['before punctuation', 'Go to .', 6, 6, 'Go to {room}.'],
  ['over a selection', 'Go to reception now', 6, 15, 'Go to {room} now'],
])('inserts %s', (_description, template, start, end, expected) => {
  expect(insertPlaceholder(template, '{room}', { start, end }).template).toBe(expected);
});
