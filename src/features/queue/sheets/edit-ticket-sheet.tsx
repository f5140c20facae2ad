import { FormSheet } from '@/components/form-sheet';
import { useCloseWithToast } from '@/components/use-close-with-toast';
import { useSchemaForm } from '@/components/use-schema-form';
import type { Ticket } from '@/domain/documents';
import { useLocale } from '@/i18n';

import type { QueueView } from '../queue-view';
import { useQueueAction } from '../use-queue-action';
import { CustomerNameField, TicketOptionFields, ticketFormSchema, type TicketFormValues } from './ticket-form';

/** Only the changed fields are sent, so that the save keeps what another operator has changed meanwhile. */
function pickChangedValues(values: TicketFormValues, initialValues: TicketFormValues): Partial<TicketFormValues> {
  const entries = Object.entries(values);
  return Object.fromEntries(
    entries.filter(([field, value]) => value !== initialValues[field as keyof TicketFormValues]),
  );
}

export function EditTicketSheet({ ticket, view, onClose }: { ticket: Ticket; view: QueueView; onClose: () => void }) {
  const { t } = useLocale();
  const closeWithToast = useCloseWithToast(onClose);
  const updateTicket = useQueueAction('updateTicket');
  const initialValues: TicketFormValues = {
    customer_name: ticket.customer_name ?? '',
    // The code cannot be edited.
    code: '',
    is_priority: ticket.is_priority,
    needs_assistance: ticket.needs_assistance,
    service_point_id: ticket.service_point_id,
  };
  const { control, handleSubmit, formState, setFocus } = useSchemaForm(ticketFormSchema, initialValues);

  const handleSuccess = () => closeWithToast(t('common.saved'));
  const submitForm = handleSubmit((values) =>
    updateTicket.runAction(
      { ...pickChangedValues(values, initialValues), unit_id: ticket.unit_id, ticket_id: ticket.id },
      { onSuccess: handleSuccess },
    ),
  );

  return (
    <FormSheet
      title={t('queue.form.editTitle', { code: ticket.code })}
      hasEdits={formState.isDirty}
      mutation={updateTicket}
      onShow={() => setFocus('customer_name')}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <CustomerNameField control={control} onSubmit={submitForm} />
      <TicketOptionFields
        control={control}
        view={view}
        isWaiting={ticket.status === 'waiting'}
        isSaving={updateTicket.isPending}
      />
    </FormSheet>
  );
}
