import { ListGroup, Section } from '@/components/list';
import { SegmentedControl } from '@/components/segmented-control';
import { SelectRow } from '@/components/select-row';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/domain/languages';
import { DEFAULT_TEMPLATES } from '@/domain/phrase-template';
import { useLocale } from '@/i18n';

import { buildNumberOptions } from '../shared/number-options';
import type { EditorForm } from '../shared/use-editor-form';
import { callSettingsSchema, type CallSettings } from './call-settings';
import { NeuralVoicePicker } from './neural-voice-picker';

const REPEAT_PRESETS = [1, 2, 3];
const OVERLAY_SECONDS_PRESETS = [5, 8, 10, 15, 20, 25, 30];
const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function VoiceSection({ editor: { values, setField } }: { editor: EditorForm<CallSettings> }) {
  const { t } = useLocale();

  /** A voice and a default template each belong to one language. A custom template is kept. */
  function changeLanguage(language: Language): void {
    if (language === values.language) return;
    if (values.phrase_template === DEFAULT_TEMPLATES[values.language]) {
      setField('phrase_template', DEFAULT_TEMPLATES[language]);
    }
    setField('voice_id', '');
    setField('language', language);
  }

  return (
    <Section title={t('management.voice.title')}>
      <SegmentedControl
        label={t('management.voice.title')}
        options={callSettingsSchema.shape.tts_engine.options.map((value) => ({
          value,
          label: t(`management.voice.engines.${value}`),
        }))}
        value={values.tts_engine}
        onChange={(engine) => setField('tts_engine', engine)}
      />
      {values.tts_engine === 'neural' && (
        <NeuralVoicePicker
          language={values.language}
          voiceId={values.voice_id}
          onChange={(voiceId) => setField('voice_id', voiceId)}
        />
      )}
      <ListGroup>
        <SelectRow
          title={t('management.voice.language')}
          description={t('management.voice.languageHint')}
          options={LANGUAGE_OPTIONS}
          value={values.language}
          onChange={changeLanguage}
        />
        <SelectRow
          title={t('management.voice.repeat')}
          options={buildNumberOptions(REPEAT_PRESETS, values.repeat, (count) => t('management.voice.times', { count }))}
          value={values.repeat}
          onChange={(repeat) => setField('repeat', repeat)}
        />
        <SelectRow
          title={t('management.voice.duration')}
          description={t('management.voice.durationHint')}
          options={buildNumberOptions(OVERLAY_SECONDS_PRESETS, values.overlay_seconds, (value) =>
            t('common.seconds', { value }),
          )}
          value={values.overlay_seconds}
          onChange={(seconds) => setField('overlay_seconds', seconds)}
        />
      </ListGroup>
    </Section>
  );
}
