import { FormTextField } from '@/components/form-text-field';
import { ListGroup, Section } from '@/components/list';
import { SelectRow } from '@/components/select-row';
import { unitFieldsSchema } from '@/domain/callables/admin';
import { documentSchemas } from '@/domain/documents';
import { normalizeTicketCode } from '@/domain/ticket-code';
import { isValidTimezone } from '@/domain/unit-time';
import { useLocale } from '@/i18n';
import { useCallableMutation } from '@/services/hooks/use-callable';
import { useServices } from '@/services/services-context';

import { EditorScreen } from '../shared/editor-screen';
import { MissingDataScreen } from '../shared/manage-screen';
import { buildNumberOptions } from '../shared/number-options';
import { useDocumentId } from '../shared/use-document-id';
import { useEditorForm } from '../shared/use-editor-form';
import { useRouteUnit, type UnitData } from '../shared/use-route-unit';
import { TimezoneRow } from './timezone-row';

const PRIORITY_OFFSET_PRESETS = [0, 10, 15, 20, 30, 45, 60, 90, 120, 240];

/** Parses unit settings to the two that this form edits, and an empty object to their defaults. */
const ticketSettingsSchema = documentSchemas.unitSettings.pick({ code_prefix: true, priority_offset_minutes: true });

function useDeviceTimezone(): string {
  const timezone = useServices().device.getTimezone();
  return isValidTimezone(timezone) ? timezone : 'UTC';
}

/** Edits `unit`, or creates a unit when it is undefined. */
function UnitEditor({ unit, settings }: Partial<UnitData>) {
  const { t, language } = useLocale();
  const deviceTimezone = useDeviceTimezone();
  const unitId = useDocumentId(unit?.id);
  const editor = useEditorForm(unitFieldsSchema, {
    name: unit?.name ?? '',
    city: unit?.city ?? '',
    timezone: unit?.timezone ?? deviceTimezone,
    ...ticketSettingsSchema.parse(settings ?? {}),
  });
  const { form, values, setField } = editor;
  const mutation = useCallableMutation('saveUnit');
  const saveUnit = form.handleSubmit((fields) =>
    mutation.mutate({ ...fields, unit_id: unitId, initial_language: language }),
  );

  const prefix = normalizeTicketCode(values.code_prefix);
  return (
    <EditorScreen
      title={t(unit ? 'management.unit.details' : 'management.unit.new')}
      saveLabel={unit ? undefined : t('management.unit.create')}
      editor={editor}
      mutation={mutation}
      onSave={saveUnit}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('management.unit.name')}
        hint={t('management.unit.nameHint')}
        autoFocus={!unit}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('city')}
      />
      <FormTextField control={form.control} name="city" label={t('management.unit.city')} autoCapitalize="words" />
      <Section note={t('management.unit.timezoneNote')}>
        <ListGroup>
          <TimezoneRow
            value={values.timezone}
            deviceTimezone={deviceTimezone}
            onChange={(timezone) => setField('timezone', timezone)}
          />
        </ListGroup>
      </Section>
      <Section title={t('management.unit.tickets')} note={t('management.unit.priorityNote')}>
        <FormTextField
          control={form.control}
          name="code_prefix"
          label={t('management.unit.prefix')}
          hint={t('management.unit.prefixHint', { codes: `${prefix}01, ${prefix}02, ${prefix}03` })}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <ListGroup>
          <SelectRow
            title={t('management.unit.priority')}
            options={buildNumberOptions(PRIORITY_OFFSET_PRESETS, values.priority_offset_minutes, (value) =>
              t('common.minutes', { value }),
            )}
            value={values.priority_offset_minutes}
            onChange={(minutes) => setField('priority_offset_minutes', minutes)}
          />
        </ListGroup>
      </Section>
    </EditorScreen>
  );
}

export function NewUnitScreen() {
  return <UnitEditor />;
}

export function UnitDetailsScreen() {
  const { t } = useLocale();
  const source = useRouteUnit();
  if (!source.data) return <MissingDataScreen title={t('management.unit.details')} source={source} />;
  return <UnitEditor {...source.data} />;
}
