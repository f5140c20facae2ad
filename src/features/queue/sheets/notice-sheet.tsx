import { z } from 'zod';

import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { FormTextField } from '@/components/form-text-field';
import { useToast } from '@/components/toast';
import { useSchemaForm } from '@/components/use-schema-form';
import { noticeTextSchema } from '@/domain/callables/tickets';
import type { UnitSettings } from '@/domain/documents';
import { useLocale } from '@/i18n';
import { useCallableMutation } from '@/services/hooks/use-callable';

import { DraftSheet } from './draft-sheet';

const noticeFormSchema = z.object({ notice_text: noticeTextSchema.min(1) });

export function NoticeSheet({ settings, onClose }: { settings: UnitSettings; onClose: () => void }) {
  const { t } = useLocale();
  const showToast = useToast();
  const { mutate, isPending, variables, error } = useCallableMutation('saveNotice');
  const { control, handleSubmit, formState } = useSchemaForm(noticeFormSchema, { notice_text: settings.notice_text });
  const isClearing = variables?.notice_text === '';

  function saveNotice(text: string): void {
    const onSuccess = () => {
      onClose();
      showToast({ tone: 'success', message: t(text ? 'queue.notice.shown' : 'queue.notice.cleared') });
    };
    mutate({ unit_id: settings.unit_id, notice_text: text }, { onSuccess });
  }
  const submitForm = handleSubmit((values) => saveNotice(values.notice_text));

  return (
    <DraftSheet title={t('queue.notice.title')} hasUnsavedText={formState.isDirty} onClose={onClose}>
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
      <ErrorBanner error={error} />
      <Button label={t('queue.notice.show')} isBusy={isPending && !isClearing} onPress={submitForm} />
      {settings.notice_text !== '' && (
        <Button
          label={t('queue.notice.clear')}
          variant="outline"
          isBusy={isPending && isClearing}
          onPress={() => saveNotice('')}
        />
      )}
    </DraftSheet>
  );
}
