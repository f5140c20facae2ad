import { LANGUAGES } from '@/domain/languages';

import { messagesByLanguage } from '.';

/** Returns `[key, message]` pairs, where a message is a string or an object of plural forms. */
function listMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' || 'other' in value ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(language) {
  const entries = listMessages(messagesByLanguage[language]).map(([key, message]) => [
    key,
    [...new Set((message.other ?? message).match(/%\{\w+\}/g))].sort(),
  ]);
  return Object.fromEntries(entries);
}

test.each(LANGUAGES.filter((language) => language !== 'en'))('%s has the English keys and placeholders', (language) => {
  expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
});

test.each(LANGUAGES)('each pluralized %s message has the forms of its language', (language) => {
  const expectedForms = language === 'ar' ? ['zero', 'one', 'two', 'few', 'many', 'other'] : ['one', 'other'];
  const incompleteKeys = listMessages(messagesByLanguage[language])
    .filter(([, message]) => typeof message !== 'string' && !expectedForms.every((form) => form in message))
    .map(([key]) => key);
  expect(incompleteKeys).toEqual([]);
});
