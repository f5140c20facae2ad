import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { ErrorState, LoadingState } from '@/components/state-views';
import { useCloseWithToast } from '@/components/use-close-with-toast';
import type { ServicePoint, Ticket } from '@/domain/documents';
import { useQueueAction } from '@/features/queue/use-queue-action';
import { useLocale } from '@/i18n';
import { useLiveQuery } from '@/services/hooks/use-live-data';
import { spacing } from '@/theme';
import { formatShortDate } from '@/time-format';

import { buildTimeline } from './ticket-timeline';
import { TimelineView } from './timeline-view';

interface TicketSheetProps {
  ticket: Ticket;
  /** The service point that called the ticket or that it is assigned to. */
  servicePoint: ServicePoint | undefined;
  timezone: string;
  onClose: () => void;
}

function BringBackActions({ ticket, servicePoint, onClose }: Omit<TicketSheetProps, 'timezone'>) {
  const { t } = useLocale();
  const closeWithToast = useCloseWithToast(onClose);
  const requeue = useQueueAction('requeueTicket');
  const [requestedServicePointId, setRequestedServicePointId] = useState<string | null>(null);

  function bringBackTicket(servicePointId: string | null): void {
    setRequestedServicePointId(servicePointId);
    requeue.runAction(
      { unit_id: ticket.unit_id, ticket_id: ticket.id, service_point_id: servicePointId },
      {
        onSuccess: ({ code }) => closeWithToast(t('history.broughtBack', { code })),
      },
    );
  }

  const getButtonProps = (servicePointId: string | null) => ({
    isBusy: requeue.isPending && requestedServicePointId === servicePointId,
    disabled: requeue.isPending && requestedServicePointId !== servicePointId,
    onPress: () => bringBackTicket(servicePointId),
  });

  return (
    <View style={styles.actions}>
      <ErrorBanner error={requeue.error} />
      <AppText variant="caption">{t('history.bringBackHint')}</AppText>
      <Button label={t('history.bringBack')} icon="arrow-undo" {...getButtonProps(null)} />
      {servicePoint?.active && (
        <Button
          label={t('history.bringBackTo', { room: servicePoint.label })}
          variant="outline"
          {...getButtonProps(servicePoint.id)}
        />
      )}
    </View>
  );
}

/** The ticket's timeline. A no-show or cancelled ticket can be brought back once. */
export function TicketSheet({ timezone, ...props }: TicketSheetProps) {
  const { t, language } = useLocale();
  const { ticket, onClose } = props;
  const orgId = ticket.org_id;
  const calls = useLiveQuery({ collection: 'callEvents', orgId, filters: [['ticket_id', '==', ticket.id]] });
  const requeued = useLiveQuery({ collection: 'tickets', orgId, filters: [['previous_ticket_id', '==', ticket.id]] });
  const error = calls.error ?? requeued.error;
  const timeline =
    calls.data && requeued.data && buildTimeline({ ticket, callEvents: calls.data, requeuedTickets: requeued.data }, t);
  const canBringBack = (ticket.status === 'no_show' || ticket.status === 'cancelled') && requeued.data?.length === 0;
  const details = [
    formatShortDate(ticket.created_at, timezone, language),
    t(`history.status.${ticket.status}`),
    ticket.is_priority && t('queue.priority'),
    ticket.needs_assistance && t('queue.needsAssistance'),
  ];

  function retryListeners(): void {
    calls.retry();
    requeued.retry();
  }

  return (
    <Sheet title={ticket.code} subtitle={details.filter(Boolean).join(' · ')} onClose={onClose}>
      {!!ticket.customer_name && <AppText weight="semibold">{ticket.customer_name}</AppText>}
      {timeline && <TimelineView entries={timeline} timezone={timezone} />}
      {!timeline && (error ? <ErrorState error={error} onRetry={retryListeners} /> : <LoadingState />)}
      {timeline && canBringBack && <BringBackActions {...props} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.md } });
