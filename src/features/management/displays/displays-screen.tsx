import { useRouter } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { ListGroup, Section } from '@/components/list';
import { EmptyState } from '@/components/state-views';
import { useCloseWithToast } from '@/components/use-close-with-toast';
import { useServerNow } from '@/features/connection/server-clock';
import { useLocale } from '@/i18n';
import { useCallableMutation } from '@/services/hooks/use-callable';

import { ManageScreen, MissingDataScreen } from '../shared/manage-screen';
import { combineLiveData, useOrganisationQuery } from '../shared/use-organisation-data';
import { DisplayRow } from './display-row';
import { listDisplays, type Display } from './list-displays';

const STATUS_REFRESH_INTERVAL_MS = 15_000;

function RemoveDisplaySheet({ display, onClose }: { display: Display; onClose: () => void }) {
  const { t } = useLocale();
  const mutation = useCallableMutation('removeDisplay');
  const closeWithToast = useCloseWithToast(onClose);
  return (
    <ConfirmSheet
      isDestructive
      title={display.isPaired ? t('management.removeTitle', { name: display.name }) : t('management.tvs.removeTitle')}
      message={
        display.isPaired
          ? t('management.tvs.removePaired')
          : t('management.tvs.removePassword', { email: display.name })
      }
      confirmLabel={t('management.tvs.remove')}
      isBusy={mutation.isPending}
      error={mutation.error}
      onConfirm={() =>
        mutation.mutate({ display_id: display.id }, { onSuccess: () => closeWithToast(t('management.tvs.removed')) })
      }
      onClose={onClose}
    />
  );
}

export function DisplaysScreen() {
  const { t } = useLocale();
  const router = useRouter();
  const nowMs = useServerNow(STATUS_REFRESH_INTERVAL_MS);
  const [displayToRemove, setDisplayToRemove] = useState<Display | null>(null);
  const source = combineLiveData({
    units: useOrganisationQuery('units'),
    staffUsers: useOrganisationQuery('staffUsers'),
    heartbeats: useOrganisationQuery('displayHeartbeats'),
  });
  const title = t('management.tvs.title');
  if (!source.data) return <MissingDataScreen title={title} source={source} />;

  const { units, staffUsers, heartbeats } = source.data;
  const displays = listDisplays(staffUsers, heartbeats);
  const renderRows = (sectionDisplays: Display[]) =>
    sectionDisplays.map((display) => (
      <DisplayRow
        key={display.id}
        display={display}
        unitName={units.find((unit) => unit.id === display.heartbeat?.unit_id)?.name}
        nowMs={nowMs}
        onRemove={() => setDisplayToRemove(display)}
      />
    ));
  const pairedRows = renderRows(displays.filter((display) => display.isPaired));
  const passwordRows = renderRows(displays.filter((display) => !display.isPaired));

  return (
    <ManageScreen
      title={title}
      footer={<Button icon="add" label={t('management.setup.tv.action')} onPress={() => router.push('/pair')} />}
    >
      {displays.length === 0 && (
        <EmptyState
          icon="tv-outline"
          title={t('management.tvs.emptyTitle')}
          message={t('management.setup.tv.description')}
        />
      )}
      {pairedRows.length > 0 && (
        <Section title={t('management.tvs.paired')}>
          <ListGroup>{pairedRows}</ListGroup>
        </Section>
      )}
      {passwordRows.length > 0 && (
        <Section title={t('management.tvs.password')} note={t('management.tvs.passwordNote')}>
          <ListGroup>{passwordRows}</ListGroup>
        </Section>
      )}
      {displayToRemove && <RemoveDisplaySheet display={displayToRemove} onClose={() => setDisplayToRemove(null)} />}
    </ManageScreen>
  );
}
