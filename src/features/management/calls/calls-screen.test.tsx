import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { UNIT_ID } from '../../../../tests/support/fake-services';
import { changeText, getCallInputs, pressControl, renderManage } from '../../../../tests/support/render-manage';

const CALLS_PATH = `/manage/units/${UNIT_ID}/calls`;

function renderCalls(handlers = {}) {
  return renderManage(CALLS_PATH, { handlers: { saveUnitSettings: () => ({}), ...handlers } });
}

describe('the template editor', () => {
  test.each([
    ['over 200 characters', `{name} {room} ${'x'.repeat(187)}`, 'Use at most 200 characters'],
    ['without {room}', '{name}, come in', 'Add {room}, so customers know where to go'],
    ['with neither {name} nor {code}', 'Go to {room}', 'Add {name} or {code}, so customers know who is called'],
    ['with an unknown placeholder', '{nome} {room}', '{nome} isn’t a placeholder. Use {name}, {code} or {room}'],
  ])('refuses a template %s and says why', async (_description, template, expectedMessage) => {
    const services = await renderCalls();

    await changeText('Spoken phrase', template);
    await pressControl('button', 'Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getCallInputs(services, 'saveUnitSettings')).toEqual([]);
  });

  test('saves only the edited field, with { Room } as {room}', async () => {
    const services = await renderCalls();

    await changeText('Spoken phrase', '{code} to { Room }');
    await pressControl('button', 'Save');

    expect(getCallInputs(services, 'saveUnitSettings')).toEqual([
      { unit_id: UNIT_ID, phrase_template: '{code} to {room}' },
    ]);
  });

  test('appends a placeholder from its chip and counts it', async () => {
    await renderCalls();
    await changeText('Spoken phrase', '{code} to');

    await pressControl('button', 'Insert {room}');

    expect(screen.getByLabelText('Spoken phrase')).toHaveDisplayValue('{code} to {room}');
    expect(screen.getByText('16 / 200')).toBeOnTheScreen();
  });

  test('translates the default template when the language changes', async () => {
    await renderCalls();

    await pressControl('button', /Language/);
    await pressControl('radio', 'Español');

    expect(screen.getByLabelText('Spoken phrase')).toHaveDisplayValue('{name}, por favor diríjase a {room}');
  });

  describe('in Arabic', () => {
    async function renderArabicCalls() {
      const services = await renderCalls();
      await act(async () => services.database.saveDocument('unitSettings', { id: UNIT_ID, language: 'ar' }));
      return services;
    }

    test('lays out a phrase that starts with {name} right to left', async () => {
      await renderArabicCalls();

      await changeText('Spoken phrase', '{name} إلى {room}');

      expect(screen.getByLabelText('Spoken phrase')).toHaveDisplayValue('\u200f{name} إلى {room}');
    });

    test('saves the phrase without the direction mark', async () => {
      const services = await renderArabicCalls();
      await changeText('Spoken phrase', '\u200f{name} إلى {room}');

      await pressControl('button', 'Save');

      expect(getCallInputs(services, 'saveUnitSettings')).toMatchObject([{ phrase_template: '{name} إلى {room}' }]);
    });
  });

  test('follows a remote change without losing an edit', async () => {
    const { database } = await renderCalls();
    await changeText('Spoken phrase', '{code} {room}');

    await act(async () => database.saveDocument('unitSettings', { id: UNIT_ID, repeat: 3 }));

    expect(screen.getByText('3 times')).toBeOnTheScreen();
    expect(screen.getByLabelText('Spoken phrase')).toHaveDisplayValue('{code} {room}');
  });

  test('shows a failed save and keeps the text', async () => {
    await renderCalls({ saveUnitSettings: undefined });
    await changeText('Spoken phrase', '{code} {room}');

    await pressControl('button', 'Save');

    expect(await screen.findByText('No connection – retry')).toBeOnTheScreen();
    expect(screen.getByLabelText('Spoken phrase')).toHaveDisplayValue('{code} {room}');
  });
});

describe('the preview', () => {
  test('speaks the unsaved settings that it shows', async () => {
    const { speech } = await renderCalls();
    const expectedText = 'A-4-2, please go to Room 01';
    await pressControl('radio', 'Ticket code');

    await pressControl('button', 'Play the preview');

    expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
    await waitFor(() => expect(speech.speakText).toHaveBeenCalledWith(expectedText, expect.anything()));
  });

  test('reports a device without a voice', async () => {
    const { speech } = await renderCalls();
    speech.speakText.mockRejectedValue(new Error('No voice'));

    await pressControl('button', 'Play the preview');

    expect(await screen.findByText(/This device couldn’t speak/)).toBeOnTheScreen();
  });
});

describe('the neural engine', () => {
  test("says that the built-in voice is used when no voice speaks the unit's language", async () => {
    await renderCalls({ listVoices: () => ({ voices: [{ id: 'es-1', name: 'Lucía', language: 'es' }] }) });

    await pressControl('radio', 'Neural');

    expect(await screen.findByText(/so the built-in voice will be used/)).toBeOnTheScreen();
  });

  test('saves the chosen voice', async () => {
    const services = await renderCalls({
      listVoices: () => ({ voices: [{ id: 'en-1', name: 'Linda', language: 'en' }] }),
    });

    await pressControl('radio', 'Neural');
    await pressControl('button', /Neural voice/);
    await pressControl('radio', 'Linda');
    await pressControl('button', 'Save');

    expect(getCallInputs(services, 'saveUnitSettings')).toEqual([
      { unit_id: UNIT_ID, tts_engine: 'neural', voice_id: 'en-1' },
    ]);
  });
});

describe('leaving', () => {
  async function renderWithEdit() {
    await renderCalls();
    await pressControl('radio', 'Ticket code');
  }

  test.each([
    ['the Back button', () => pressControl('button', 'Back')],
    ['the system back action', () => act(async () => router.back())],
    ['a tab change', () => pressControl('tab', 'Account')],
  ])('by %s asks first when there are edits', async (_description, leaveScreen) => {
    await renderWithEdit();

    await leaveScreen();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    expect(screen).toHavePathname(CALLS_PATH);
  });

  test('continues after Discard', async () => {
    await renderWithEdit();
    await pressControl('button', 'Back');

    await pressControl('button', 'Discard');

    expect(screen).toHavePathname('/manage');
  });

  test('does not ask once an edit is reverted', async () => {
    await renderWithEdit();
    await pressControl('radio', 'Name');

    await pressControl('button', 'Back');

    expect(screen).toHavePathname('/manage');
  });

  test('follows a successful save', async () => {
    await renderWithEdit();

    await pressControl('button', 'Save');

    await waitFor(() => expect(screen).toHavePathname('/manage'));
  });
});
