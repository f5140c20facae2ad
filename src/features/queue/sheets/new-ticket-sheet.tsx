import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { FormSheet } from '@/components/form-sheet';
import { FormTextField } from '@/components/form-text-field';
import { FittedCode } from '@/components/fitted-code';
import { Sheet } from '@/components/sheet';
import { useSchemaForm } from '@/components/use-schema-form';
import { getErrorReason } from '@/domain/app-error';
import { getNextAutomaticCode } from '@/domain/ticket-code';
import { getLocalDate, MINUTE_MS } from '@/domain/unit-time';
import { useServerNow } from '@/features/connection/server-clock';
import { getErrorMessage, useLocale } from '@/i18n';
import { useLiveDocument } from '@/services/hooks/use-live-data';
import { spacing } from '@/theme';

import type { QueueView } from '../queue-view';
import { useQueueAction } from '../use-queue-action';
import { CustomerNameField, TicketOptionFields, ticketFormSchema, type TicketFormValues } from './ticket-form';

const EMPTY_VALUES: TicketFormValues = {
  customer_name: '',
  code: '',
  is_priority: false,
  needs_assistance: false,
  service_point_id: null,
};

/** Returns the code that the server would assign now, or undefined while `queueStates` is loading. */
function useAutomaticCode({ unit, settings, waitingTickets, currentTickets }: QueueView): string | undefined {
  const state = useLiveDocument('queueStates', unit.id).data;
  const localDate = getLocalDate(useServerNow(MINUTE_MS), unit.timezone);
  if (!state) return undefined;
  const openCodes = new Set([...waitingTickets, ...currentTickets].map((ticket) => ticket.code));
  return getNextAutomaticCode({ prefix: settings.code_prefix, state, localDate, openCodes }).code;
}

function AddedTicket({ code, customerName }: { code: string; customerName: string }) {
  const { t } = useLocale();
  return (
    <View accessible role="alert" style={styles.addedTicket}>
      <FittedCode code={code} />
      {customerName !== '' && (
        <AppText variant="heading" isCentered>
          {customerName}
        </AppText>
      )}
      <AppText color="textSecondary" isCentered>
        {t('queue.form.addedHint')}
      </AppText>
    </View>
  );
}

export function NewTicketSheet({ view, onClose }: { view: QueueView; onClose: () => void }) {
  const { t } = useLocale();
  const createTicket = useQueueAction('createTicket');
  const automaticCode = useAutomaticCode(view);
  const { control, handleSubmit, formState, setError, setFocus, reset } = useSchemaForm(ticketFormSchema, EMPTY_VALUES);
  const [addedTicket, setAddedTicket] = useState<{ code: string; customerName: string } | null>(null);
  const isCodeError = (error: unknown) => getErrorReason(error) === 'duplicate_code';

  const submitForm = handleSubmit((values) =>
    createTicket.runAction(
      { ...values, unit_id: view.unit.id },
      {
        onSuccess({ code }) {
          setAddedTicket({ code, customerName: values.customer_name });
          reset();
        },
        onError(error) {
          if (isCodeError(error)) setError('code', { message: getErrorMessage(error, t) }, { shouldFocus: true });
        },
      },
    ),
  );

  if (addedTicket) {
    return (
      <Sheet title={t('queue.form.addedTitle')} onClose={onClose}>
        <AddedTicket {...addedTicket} />
        <Button label={t('queue.form.addAnother')} variant="outline" icon="add" onPress={() => setAddedTicket(null)} />
        {/* It replaces the submit button, so a double tap would close the sheet before the code is read. */}
        <Button label={t('common.done')} disabled={createTicket.isPending} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <FormSheet
      title={t('queue.form.newTitle')}
      submitLabel={t('queue.form.add')}
      hasEdits={formState.isDirty}
      mutation={{ ...createTicket, error: isCodeError(createTicket.error) ? null : createTicket.error }}
      onShow={() => setFocus('customer_name')}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <CustomerNameField control={control} onSubmit={submitForm} />
      <FormTextField
        control={control}
        name="code"
        label={t('queue.form.code')}
        placeholder={automaticCode && t('queue.form.automaticCode', { code: automaticCode })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <TicketOptionFields control={control} view={view} isWaiting isSaving={createTicket.isPending} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  addedTicket: { gap: spacing.sm, paddingVertical: spacing.lg },
});
