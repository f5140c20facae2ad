import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { Button, IconButton } from '@/components/button';
import type { Ticket } from '@/domain/documents';
import { MIN_NO_SHOW_CALL_COUNT } from '@/domain/ticket-rules';
import { getElapsedMinutes, HOUR_MS } from '@/domain/unit-time';
import { useServerNow } from '@/features/connection/server-clock';
import { useLocale, type Translate } from '@/i18n';
import { colors, radii, spacing } from '@/theme';
import { formatMinutesAndSeconds } from '@/time-format';

import { formatWaitMinutes } from './format-wait-minutes';
import { isLongCode } from './is-long-code';
import { findServicePoint, formatServicePoint, type QueueView } from './queue-view';
import type { TicketActions } from './use-ticket-actions';

function formatElapsedTime(startMs: number, nowMs: number, t: Translate): string {
  if (nowMs - startMs < HOUR_MS) return formatMinutesAndSeconds(nowMs - startMs);
  return formatWaitMinutes(getElapsedMinutes(startMs, nowMs), t);
}

/** Owns the one-second clock, so that only this text renders on each tick. */
function StatusLabel({ ticket }: { ticket: Ticket }) {
  const { t } = useLocale();
  const nowMs = useServerNow(1_000);
  const isCalled = ticket.status === 'called';
  const startMs = isCalled ? (ticket.last_called_at ?? ticket.called_at) : ticket.started_at;
  const params = { time: formatElapsedTime(startMs ?? nowMs, nowMs, t), times: ticket.call_count };
  const calledKey = ticket.call_count > 1 ? 'queue.current.calledTimes' : 'queue.current.calledOnce';
  return (
    <AppText variant="label" color={isCalled ? 'accent' : 'success'} style={styles.statusLabel}>
      {t(isCalled ? calledKey : 'queue.current.inService', params)}
    </AppText>
  );
}

interface CurrentTicketCardProps {
  ticket: Ticket;
  view: QueueView;
  actions: TicketActions;
}

export function CurrentTicketCard({ ticket, view, actions }: CurrentTicketCardProps) {
  const { t } = useLocale();
  const isCalled = ticket.status === 'called';
  const hasLongCode = isLongCode(ticket.code);
  const servicePoint = findServicePoint(view, ticket);
  const waitMinutes = getElapsedMinutes(ticket.created_at, ticket.called_at ?? ticket.created_at);
  const waitText = t('queue.current.waited', { time: formatWaitMinutes(waitMinutes, t) });
  return (
    <View testID={`current-ticket-${ticket.code}`} style={styles.card}>
      <View style={styles.header}>
        <StatusLabel ticket={ticket} />
        <IconButton
          icon="ellipsis-horizontal"
          color="textSecondary"
          label={t('queue.actions.more', { code: ticket.code })}
          onPress={() => actions.openSheet({ type: 'actions', ticket })}
        />
      </View>
      <View style={styles.body}>
        <View style={styles.identity}>
          <AppText variant={hasLongCode ? 'title' : 'hero'}>{ticket.code}</AppText>
          <View style={[styles.customer, hasLongCode && styles.stackedCustomer]}>
            <AppText weight="semibold" color={ticket.customer_name ? 'textPrimary' : 'textSecondary'}>
              {ticket.customer_name ?? t('common.noName')}
            </AppText>
            <AppText variant="caption">
              {ticket.is_priority ? `${waitText} · ${t('queue.priority')}` : waitText}
            </AppText>
            {servicePoint?.active === false && (
              <AppText variant="caption" color="warning">
                {formatServicePoint(servicePoint, t)}
              </AppText>
            )}
          </View>
        </View>
        {isCalled && ticket.needs_assistance && (
          <Banner tone="warning" icon="accessibility" message={t('queue.current.assistance')} />
        )}
        <View style={styles.buttons}>
          <Button
            label={t(isCalled ? 'queue.actions.recall' : 'queue.actions.forward')}
            icon={isCalled ? 'megaphone-outline' : 'arrow-forward'}
            variant="outline"
            isBusy={actions.recallingTicketId === ticket.id}
            style={styles.button}
            onPress={() => (isCalled ? actions.callTicket(ticket) : actions.openSheet({ type: 'forward', ticket }))}
          />
          <Button
            label={t(isCalled ? 'queue.actions.start' : 'queue.actions.done')}
            icon={isCalled ? undefined : 'checkmark'}
            variant="secondary"
            isBusy={actions.advancingTicketId === ticket.id}
            style={styles.button}
            onPress={() => actions.advanceTicket(ticket)}
          />
        </View>
        {isCalled && ticket.call_count >= MIN_NO_SHOW_CALL_COUNT && (
          <Button
            label={t('queue.actions.noShow')}
            icon="person-remove-outline"
            variant="outline"
            onPress={() => actions.openSheet({ type: 'no_show', ticket })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.surfaceRaised },
  header: { flexDirection: 'row', alignItems: 'center', paddingStart: spacing.lg, paddingEnd: spacing.xs },
  statusLabel: { flex: 1, paddingVertical: spacing.sm },
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  identity: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.lg },
  customer: { flexGrow: 1, flexShrink: 1, flexBasis: 140, alignItems: 'flex-start' },
  stackedCustomer: { flexBasis: '100%' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
