import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Chip } from '@/components/chip';
import { FormTextField } from '@/components/form-text-field';
import { DEFAULT_TEMPLATES, MAX_TEMPLATE_LENGTH, normalizeTemplate, PLACEHOLDERS } from '@/domain/phrase-template';
import { useLocale } from '@/i18n';
import { spacing } from '@/theme';

import type { EditorForm } from '../shared/use-editor-form';
import type { CallSettings } from './call-settings';
import { insertPlaceholder, type TextSelection } from './insert-placeholder';

export function TemplateField({ editor: { form, values, setField } }: { editor: EditorForm<CallSettings> }) {
  const { t } = useLocale();
  const selectionRef = useRef<TextSelection | null>(null);
  const template = values.phrase_template;
  const savedLength = normalizeTemplate(template).length;

  function addPlaceholder(placeholder: string): void {
    const selection = selectionRef.current ?? { start: template.length, end: template.length };
    const result = insertPlaceholder(template, placeholder, selection);
    selectionRef.current = { start: result.caretIndex, end: result.caretIndex };
    setField('phrase_template', result.template);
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
        placeholder={DEFAULT_TEMPLATES[values.language]}
        onChangeText={(text) => setField('phrase_template', text)}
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
