import { FormSheet } from '@/components/form-sheet';
import { FormTextField } from '@/components/form-text-field';
import { SegmentedControl } from '@/components/segmented-control';
import { SheetRows } from '@/components/sheet';
import { SwitchRow } from '@/components/switch-row';
import { useCloseWithToast } from '@/components/use-close-with-toast';
import { servicePointFieldsSchema } from '@/domain/callables/admin';
import type { ServicePoint } from '@/domain/documents';
import { useLocale } from '@/i18n';
import { useCallableMutation } from '@/services/hooks/use-callable';

import { useDocumentId } from '../shared/use-document-id';
import { useEditorForm } from '../shared/use-editor-form';

/** Has no `id` until it is first saved. */
export type ServicePointDraft = Pick<ServicePoint, 'unit_id' | 'label' | 'kind' | 'active'> & { id?: string };

export function ServicePointSheet({ draft, onClose }: { draft: ServicePointDraft; onClose: () => void }) {
  const { t } = useLocale();
  const { id, unit_id, label, kind, active } = draft;
  const isNew = id === undefined;
  const servicePointId = useDocumentId(id);
  const { form, values, hasEdits, setField } = useEditorForm(servicePointFieldsSchema, { label, kind, active });
  const mutation = useCallableMutation('saveServicePoint');
  const closeWithToast = useCloseWithToast(onClose);
  const saveServicePoint = form.handleSubmit((fields) =>
    mutation.mutate(
      { ...fields, unit_id, service_point_id: servicePointId },
      { onSuccess: () => closeWithToast(t('common.saved')) },
    ),
  );

  return (
    <FormSheet
      title={isNew ? t('management.rooms.new') : label}
      hasEdits={hasEdits}
      mutation={mutation}
      onSubmit={saveServicePoint}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="label"
        label={t('management.rooms.label')}
        placeholder={t(`management.rooms.examples.${values.kind}`)}
        hint={t('management.rooms.labelHint')}
        autoFocus={isNew}
        selectTextOnFocus={isNew}
        onSubmitEditing={saveServicePoint}
      />
      <SegmentedControl
        label={t('management.rooms.kind')}
        options={servicePointFieldsSchema.shape.kind.options.map((value) => ({
          value,
          label: t(`management.rooms.kinds.${value}`),
        }))}
        value={values.kind}
        onChange={(value) => setField('kind', value)}
      />
      {!isNew && (
        <SheetRows>
          <SwitchRow
            title={t('management.rooms.active')}
            subtitle={t('management.rooms.activeHint')}
            isOn={values.active}
            onChange={(isOn) => setField('active', isOn)}
          />
        </SheetRows>
      )}
    </FormSheet>
  );
}
