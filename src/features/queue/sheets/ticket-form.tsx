import { useController, type Control } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from '@/components/form-text-field';
import { ListGroup } from '@/components/list';
import { SegmentedControl } from '@/components/segmented-control';
import { SelectRow } from '@/components/select-row';
import { SheetRows } from '@/components/sheet';
import { SwitchRow } from '@/components/switch-row';
import { customerNameSchema, ticketCodeSchema } from '@/domain/callables/tickets';
import { useLocale } from '@/i18n';

import { buildAssignmentOptions, formatServicePoint, type QueueView } from '../queue-view';

export const ticketFormSchema = z.object({
  customer_name: customerNameSchema,
  code: ticketCodeSchema,
  is_priority: z.boolean(),
  needs_assistance: z.boolean(),
  service_point_id: z.string().nullable(),
});

export type TicketFormValues = z.output<typeof ticketFormSchema>;
type TicketFormControl = Control<TicketFormValues, unknown, TicketFormValues>;

export function CustomerNameField({ control, onSubmit }: { control: TicketFormControl; onSubmit: () => void }) {
  const { t } = useLocale();
  return (
    <FormTextField
      control={control}
      name="customer_name"
      label={t('queue.form.name')}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={() => onSubmit()}
    />
  );
}

interface TicketOptionFieldsProps {
  control: TicketFormControl;
  view: QueueView;
  /** Priority and assignment apply only to a waiting ticket. */
  isWaiting: boolean;
  /** Disables the room picker: a save that unmounts its Modal together with the form's would freeze iOS. */
  isSaving: boolean;
}

export function TicketOptionFields({ control, view, isWaiting, isSaving }: TicketOptionFieldsProps) {
  const { t } = useLocale();
  const { field: priority } = useController({ control, name: 'is_priority' });
  const { field: assignment } = useController({ control, name: 'service_point_id' });
  const { field: assistance } = useController({ control, name: 'needs_assistance' });
  const inactiveOptions = view.servicePoints
    .filter(({ id, active }) => id === assignment.value && !active)
    .map((servicePoint) => ({ value: servicePoint.id, label: formatServicePoint(servicePoint, t) }));
  return (
    <>
      {isWaiting && (
        <SegmentedControl
          label={t('queue.priority')}
          options={[
            { value: false, label: t('queue.form.regular') },
            { value: true, label: t('queue.priority') },
          ]}
          value={priority.value}
          onChange={priority.onChange}
        />
      )}
      <SheetRows>
        <ListGroup>
          {isWaiting && (
            <SelectRow
              title={t('queue.form.room')}
              description={t('queue.form.roomHint')}
              options={[...buildAssignmentOptions(view, t), ...inactiveOptions]}
              value={assignment.value}
              disabled={isSaving}
              onChange={assignment.onChange}
            />
          )}
          <SwitchRow
            title={t('queue.needsAssistance')}
            subtitle={t('queue.form.assistanceHint')}
            isOn={assistance.value}
            onChange={assistance.onChange}
          />
        </ListGroup>
      </SheetRows>
    </>
  );
}
