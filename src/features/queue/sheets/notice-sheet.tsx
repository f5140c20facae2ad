import { z } from 'zod';

import { Button } from '@/components/button';
import { FormSheet } from '@/components/form-sheet';
import { FormTextField } from '@/components/form-text-field';
import { useCloseWithToast } from '@/components/use-close-with-toast';
import { useSchemaForm } from '@/components/use-schema-form';
import { noticeTextSchema } from '@/domain/callables/tickets';
import type { UnitSettings } from '@/domain/documents';
import { useLocale } from '@/i18n';
import { useCallableMutation } from '@/services/hooks/use-callable';

const noticeFormSchema = z.object({ notice_text: noticeTextSchema.min(1) });

export function NoticeSheet({ settings, onClose }: { settings: UnitSettings; onClose: () => void }) {
  const { t } = useLocale();
  const closeWithToast = useCloseWithToast(onClose);
  const mutation = useCallableMutation('saveNotice');
  const { control, handleSubmit, formState } = useSchemaForm(noticeFormSchema, { notice_text: settings.notice_text });

  function saveNotice(text: string): void {
    const onSuccess = () => closeWithToast(t(text ? 'queue.notice.shown' : 'queue.notice.cleared'));
    mutation.mutate({ unit_id: settings.unit_id, notice_text: text }, { onSuccess });
  }
  const submitForm = handleSubmit((values) => saveNotice(values.notice_text));

  return (
    <FormSheet
      title={t('queue.notice.title')}
      submitLabel={t('queue.notice.show')}
      hasEdits={formState.isDirty}
      mutation={mutation}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="notice_text"
        label={t('queue.notice.label')}
        placeholder={t('queue.notice.placeholder')}
        hint={t('queue.notice.hint')}
        autoFocus
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      {settings.notice_text !== '' && (
        <Button
          label={t('queue.notice.clear')}
          variant="outline"
          disabled={mutation.isPending}
          onPress={() => saveNotice('')}
        />
      )}
    </FormSheet>
  );
}
