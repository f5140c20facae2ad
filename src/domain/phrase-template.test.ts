import { LANGUAGES } from './languages';
import { DEFAULT_TEMPLATES, phraseTemplateSchema, resolveTemplate } from './phrase-template';

const buildTemplate = (length) => '{name} {room}'.padEnd(length, '!');
const getIssue = (template) => phraseTemplateSchema.safeParse(template).error.issues[0];

describe('resolveTemplate', () => {
  test('keeps a template of 200 characters', () => {
    expect(resolveTemplate(buildTemplate(200), 'en')).toBe(buildTemplate(200));
  });

  test.each([buildTemplate(201), '{name}, come in', ''])('uses the default for %j', (template) => {
    expect(resolveTemplate(template, 'en')).toBe('{name}, please go to {room}');
  });
});

describe('phraseTemplateSchema', () => {
  test('normalizes the case and spaces of a placeholder', () => {
    expect(phraseTemplateSchema.parse(' {NAME},  go to { Room } ')).toBe('{name}, go to {room}');
  });

  test('accepts a blank template, which selects the default', () => {
    expect(phraseTemplateSchema.parse('  ')).toBe('');
  });

  test.each(LANGUAGES)('accepts the default template of %s', (language) => {
    expect(phraseTemplateSchema.parse(DEFAULT_TEMPLATES[language])).toBe(DEFAULT_TEMPLATES[language]);
  });

  test('refuses 201 characters', () => {
    expect(getIssue(buildTemplate(201))).toMatchObject({ code: 'too_big', maximum: 200 });
  });

  test.each([
    ['{name}, come in', 'management.template.missingRoom'],
    ['Go to {room}', 'management.template.missingSubject'],
  ])('refuses %j with %s', (template, messageKey) => {
    expect(getIssue(template).params).toEqual({ messageKey });
  });

  test.each([
    ['{name}, see {doctor} in {room}', '{doctor}'],
    ['{name}, go to {room', '{room'],
    ['name}, go to {room}', 'name}'],
  ])('names the unknown placeholder of %j', (template, placeholder) => {
    expect(getIssue(template).params).toEqual({ messageKey: 'management.template.unknownPlaceholder', placeholder });
  });
});
