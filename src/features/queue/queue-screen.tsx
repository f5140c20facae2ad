import { useState } from 'react';

import { IconButton } from '@/components/button';
import { Chip } from '@/components/chip';
import { ErrorState, LoadingState } from '@/components/state-views';
import type { Ticket, Unit } from '@/domain/documents';
import { buildCurrentTicketsQuery } from '@/domain/queries/tickets';
import { buildWaitingTicketsQuery } from '@/domain/query';
import { UnitTabScreen } from '@/features/units/unit-tab-screen';
import { useStaffServicePoint } from '@/features/units/use-staff-unit';
import { useLocale } from '@/i18n';
import { useLiveDocument, useLiveQuery } from '@/services/hooks/use-live-data';

import { QueueBoard } from './queue-board';
import { NoticeSheet } from './sheets/notice-sheet';
import { ServicePointSheet } from './sheets/service-point-sheet';

function HeaderControls({ unit }: { unit: Unit }) {
  const { t } = useLocale();
  const { servicePoints, servicePoint } = useStaffServicePoint(unit);
  const settings = useLiveDocument('unitSettings', unit.id).data;
  const [openSheet, setOpenSheet] = useState<'notice' | 'servicePoint' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      {settings && (
        <IconButton
          icon="chatbox-ellipses-outline"
          label={t('queue.notice.title')}
          onPress={() => setOpenSheet('notice')}
        />
      )}
      {servicePoints?.some(({ active }) => active) && (
        <Chip
          label={servicePoint?.label ?? t('queue.room.choose')}
          accessibilityLabel={servicePoint && t('queue.room.change', { room: servicePoint.label })}
          endIcon="chevron-down"
          onPress={() => setOpenSheet('servicePoint')}
        />
      )}
      {openSheet === 'notice' && settings && <NoticeSheet settings={settings} onClose={closeSheet} />}
      {openSheet === 'servicePoint' && <ServicePointSheet unit={unit} onClose={closeSheet} />}
    </>
  );
}

function compareCallOrder(first: Ticket, second: Ticket): number {
  // Newest first, by the first call, so that a recall does not reorder the cards.
  return (second.called_at ?? 0) - (first.called_at ?? 0);
}

function QueueContent({ unit }: { unit: Unit }) {
  const scope = { orgId: unit.org_id, unitId: unit.id };
  const waitingListener = useLiveQuery(buildWaitingTicketsQuery(scope));
  const currentListener = useLiveQuery(buildCurrentTicketsQuery(scope));
  const settingsListener = useLiveDocument('unitSettings', unit.id);
  const { servicePoints, servicePoint, ...servicePointListener } = useStaffServicePoint(unit);

  // A listener that has failed sends no more changes, so its last data is not shown as if it were live.
  const failedListeners = [waitingListener, currentListener, settingsListener, servicePointListener].filter(
    ({ error }) => error,
  );
  if (failedListeners[0]) {
    return (
      <ErrorState error={failedListeners[0].error} onRetry={() => failedListeners.forEach(({ retry }) => retry())} />
    );
  }
  if (!waitingListener.data || !currentListener.data || !settingsListener.data || !servicePoints)
    return <LoadingState />;

  const view = {
    unit,
    settings: settingsListener.data,
    waitingTickets: waitingListener.data,
    currentTickets: [...currentListener.data].sort(compareCallOrder),
    servicePoints,
    servicePoint,
  };
  return <QueueBoard view={view} />;
}

export function QueueScreen() {
  const { t } = useLocale();
  return (
    <UnitTabScreen title={t('common.tabs.queue')} accessory={(unit) => <HeaderControls unit={unit} />}>
      {(unit) => <QueueContent unit={unit} />}
    </UnitTabScreen>
  );
}
