import { Section } from '@/components/list';
import { SegmentedControl } from '@/components/segmented-control';
import { DEFAULT_TEMPLATES } from '@/domain/phrase-template';
import { useLocale } from '@/i18n';

import { EditorScreen } from '../shared/editor-screen';
import { MissingDataScreen } from '../shared/manage-screen';
import { useRouteUnit, type UnitData } from '../shared/use-route-unit';
import { useSettingsEditor } from '../shared/use-settings-editor';
import { CallPreview } from './call-preview';
import { callSettingsSchema } from './call-settings';
import { TemplateField } from './template-field';
import { VoiceSection } from './voice-section';

function CallsEditor({ unit, settings }: UnitData) {
  const { t } = useLocale();
  const { call_mode, tts_engine, voice_id, language, repeat, overlay_seconds } = settings;
  const phrase_template = settings.phrase_template || DEFAULT_TEMPLATES[language];
  const savedValues = { call_mode, phrase_template, tts_engine, voice_id, language, repeat, overlay_seconds };
  const editorProps = useSettingsEditor(unit.id, callSettingsSchema, savedValues);
  const { editor } = editorProps;

  const areNamesHidden = editor.values.call_mode === 'name' && settings.max_name_visibility === 'code';
  return (
    <EditorScreen title={t('management.calls.title')} {...editorProps}>
      <Section title={t('management.calls.mode')} note={areNamesHidden ? t('management.calls.namesHidden') : undefined}>
        <SegmentedControl
          label={t('management.calls.mode')}
          options={callSettingsSchema.shape.call_mode.options.map((value) => ({
            value,
            label: t(`management.calls.modes.${value}`),
          }))}
          value={editor.values.call_mode}
          onChange={(callMode) => editor.setField('call_mode', callMode)}
        />
      </Section>
      <Section>
        <TemplateField editor={editor} />
        <CallPreview settings={{ ...settings, ...editor.values }} />
      </Section>
      <VoiceSection editor={editor} />
    </EditorScreen>
  );
}

export function CallsScreen() {
  const { t } = useLocale();
  const source = useRouteUnit();
  if (!source.data) return <MissingDataScreen title={t('management.calls.title')} source={source} />;
  return <CallsEditor {...source.data} />;
}
