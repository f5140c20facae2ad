import { z } from 'zod';

import { FormSheet } from '@/components/form-sheet';
import { FormTextField } from '@/components/form-text-field';
import { useCloseWithToast } from '@/components/use-close-with-toast';
import { organisationNameSchema } from '@/domain/callables/admin';
import { useLocale } from '@/i18n';
import { useCallableMutation } from '@/services/hooks/use-callable';

import { useEditorForm } from '../shared/use-editor-form';

const formSchema = z.object({ name: organisationNameSchema });

export function OrganisationNameSheet({ name, onClose }: { name: string; onClose: () => void }) {
  const { t } = useLocale();
  const { form, hasEdits } = useEditorForm(formSchema, { name });
  const mutation = useCallableMutation('saveOrganisation');
  const closeWithToast = useCloseWithToast(onClose);
  const saveName = form.handleSubmit((values) =>
    mutation.mutate(values, { onSuccess: () => closeWithToast(t('common.saved')) }),
  );
  return (
    <FormSheet
      title={t('management.organisation.rename')}
      hasEdits={hasEdits}
      mutation={mutation}
      onSubmit={saveName}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="name"
        label={t('management.organisation.name')}
        autoCapitalize="words"
        onSubmitEditing={saveName}
      />
    </FormSheet>
  );
}
