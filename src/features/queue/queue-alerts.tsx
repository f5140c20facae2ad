import { router } from 'expo-router';

import { Banner } from '@/components/banner';
import { getStartOfDayMs } from '@/domain/unit-time';
import { useStaffUser } from '@/features/auth/use-session';
import { useLocale } from '@/i18n';

import { DisplayWarning } from './display-warning';
import { hasActiveServicePoint, type QueueView } from './queue-view';
import type { OpenSheet } from './sheets/queue-sheet';

interface QueueAlertsProps {
  view: QueueView;
  nowMs: number;
  onOpenSheet: (sheet: OpenSheet) => void;
}

export function QueueAlerts({ view, nowMs, onOpenSheet }: QueueAlertsProps) {
  const { t } = useLocale();
  const isAdmin = useStaffUser().role === 'admin';
  const startOfDayMs = getStartOfDayMs(nowMs, view.unit.timezone);
  const staleCount = view.waitingTickets.filter((ticket) => ticket.created_at < startOfDayMs).length;
  return (
    <>
      {!hasActiveServicePoint(view) && (
        <Banner
          tone="warning"
          message={t(isAdmin ? 'queue.room.noneAdmin' : 'queue.room.noneOperator')}
          action={isAdmin ? { label: t('common.tabs.manage'), onPress: () => router.navigate('/manage') } : undefined}
        />
      )}
      <DisplayWarning unit={view.unit} />
      {staleCount > 0 && (
        <Banner
          tone="info"
          icon="time"
          message={t('queue.stale.banner', { count: staleCount })}
          action={{ label: t('queue.stale.action'), onPress: () => onOpenSheet({ type: 'staleTickets' }) }}
        />
      )}
      {view.settings.notice_text !== '' && (
        <Banner
          tone="info"
          icon="chatbox-ellipses"
          message={view.settings.notice_text}
          action={{ label: t('queue.notice.edit'), onPress: () => onOpenSheet({ type: 'notice' }) }}
        />
      )}
    </>
  );
}
