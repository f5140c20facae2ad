import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { findNextTicket } from '@/domain/ticket-rules';
import { useLocale } from '@/i18n';
import { spacing } from '@/theme';

import { isLongCode } from './is-long-code';
import { hasActiveServicePoint, type QueueView } from './queue-view';
import type { TicketActions } from './use-ticket-actions';

export function ActionBar({ view, actions }: { view: QueueView; actions: TicketActions }) {
  const { t } = useLocale();
  const nextTicket = view.servicePoint && findNextTicket(view.waitingTickets, view.servicePoint.id);
  const needsServicePoint = !view.servicePoint && hasActiveServicePoint(view);
  const callLabel = nextTicket ? t('queue.bar.callNextCode', { code: nextTicket.code }) : t('queue.bar.callNext');
  return (
    <View style={styles.bar}>
      <Button
        label={t('queue.bar.ticket')}
        variant="outline"
        icon="add"
        onPress={() => actions.openSheet({ type: 'newTicket' })}
      />
      <Button
        label={needsServicePoint ? t('queue.room.choose') : callLabel}
        icon={nextTicket && isLongCode(nextTicket.code) ? undefined : 'megaphone'}
        disabled={!nextTicket && !needsServicePoint}
        isBusy={actions.isCallingNext}
        style={styles.callButton}
        onPress={actions.callNextTicket}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.md },
  callButton: { flex: 1 },
});
