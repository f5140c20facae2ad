import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Chip } from '@/components/chip';
import { FormTextField } from '@/components/form-text-field';
import { getTextDirection } from '@/domain/languages';
import { DEFAULT_TEMPLATES, MAX_TEMPLATE_LENGTH, normalizeTemplate, PLACEHOLDERS } from '@/domain/phrase-template';
import { useLocale } from '@/i18n';
import { spacing } from '@/theme';

import type { EditorForm } from '../shared/use-editor-form';
import type { CallSettings } from './call-settings';
import { getDirectionMark, removeDirectionMarks } from './direction-mark';
import { insertPlaceholder, type TextSelection } from './insert-placeholder';

export function TemplateField({ editor: { form, values, setField } }: { editor: EditorForm<CallSettings> }) {
  const { t } = useLocale();
  const selectionRef = useRef<TextSelection | null>(null);
  const template = values.phrase_template;
  const savedLength = normalizeTemplate(template).length;
  const directionMark = getDirectionMark(values.language);
  const inputText = directionMark + template;

  const changeTemplate = (text: string) => setField('phrase_template', removeDirectionMarks(text));

  function addPlaceholder(placeholder: string): void {
    const selection = selectionRef.current ?? { start: inputText.length, end: inputText.length };
    const result = insertPlaceholder(inputText, placeholder, selection);
    selectionRef.current = { start: result.caretIndex, end: result.caretIndex };
    changeTemplate(result.template);
  }

  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <AppText role="heading" variant="label">
          {t('management.template.label')}
        </AppText>
        <AppText variant="caption" color={savedLength > MAX_TEMPLATE_LENGTH ? 'error' : 'textSecondary'}>
          {`${savedLength} / ${MAX_TEMPLATE_LENGTH}`}
        </AppText>
      </View>
      <FormTextField
        multiline
        isLabelHidden
        control={form.control}
        name="phrase_template"
        label={t('management.template.label')}
        direction={getTextDirection(values.language)}
        value={template && inputText}
        placeholder={directionMark + DEFAULT_TEMPLATES[values.language]}
        onChangeText={changeTemplate}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
        }}
      />
      <View style={styles.chips}>
        {PLACEHOLDERS.map((placeholder) => (
          <Chip
            key={placeholder}
            startIcon="add"
            label={placeholder}
            accessibilityLabel={t('management.template.insert', { placeholder })}
            onPress={() => addPlaceholder(placeholder)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingBottom: spacing.xs,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
