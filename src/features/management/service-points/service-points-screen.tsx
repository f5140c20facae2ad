import { useState } from 'react';

import { Button } from '@/components/button';
import { ListGroup, ListRow, Section } from '@/components/list';
import { EmptyState } from '@/components/state-views';
import type { ServicePoint } from '@/domain/documents';
import { useLocale } from '@/i18n';

import { ManageScreen, MissingDataScreen } from '../shared/manage-screen';
import { sortByLabel } from '../shared/sort-by-label';
import { useRouteUnit } from '../shared/use-route-unit';
import { ServicePointSheet, type ServicePointDraft } from './service-point-sheet';
import { suggestNextLabel } from './suggest-label';

interface ServicePointSectionProps {
  title: string;
  servicePoints: ServicePoint[];
  onSelect: (servicePoint: ServicePoint) => void;
}

function ServicePointSection({ title, servicePoints, onSelect }: ServicePointSectionProps) {
  const { t } = useLocale();
  if (servicePoints.length === 0) return null;
  return (
    <Section title={title}>
      <ListGroup>
        {sortByLabel(servicePoints, ({ label }) => label).map((servicePoint) => (
          <ListRow
            key={servicePoint.id}
            icon={servicePoint.kind === 'room' ? 'enter-outline' : 'desktop-outline'}
            title={servicePoint.label}
            value={t(`management.rooms.kinds.${servicePoint.kind}`)}
            onPress={() => onSelect(servicePoint)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function ServicePointsScreen() {
  const { t } = useLocale();
  const source = useRouteUnit();
  const [draft, setDraft] = useState<ServicePointDraft | null>(null);
  const title = t('management.rooms.title');
  if (!source.data) return <MissingDataScreen title={title} source={source} />;

  const { unit, servicePoints } = source.data;
  function startNewServicePoint(): void {
    const hasOnlyCounters = servicePoints.length > 0 && servicePoints.every(({ kind }) => kind === 'counter');
    const kind = hasOnlyCounters ? 'counter' : 'room';
    const labels = servicePoints.filter((servicePoint) => servicePoint.kind === kind).map(({ label }) => label);
    setDraft({ unit_id: unit.id, kind, label: suggestNextLabel(labels), active: true });
  }
  return (
    <ManageScreen
      title={title}
      footer={<Button icon="add" label={t('management.rooms.add')} onPress={startNewServicePoint} />}
    >
      {servicePoints.length === 0 && (
        <EmptyState
          icon="grid-outline"
          title={t('management.rooms.emptyTitle')}
          message={t('management.rooms.emptyMessage')}
        />
      )}
      <ServicePointSection
        title={t('management.rooms.active')}
        servicePoints={servicePoints.filter(({ active }) => active)}
        onSelect={setDraft}
      />
      <ServicePointSection
        title={t('management.rooms.inactive')}
        servicePoints={servicePoints.filter(({ active }) => !active)}
        onSelect={setDraft}
      />
      {draft && <ServicePointSheet draft={draft} onClose={() => setDraft(null)} />}
    </ManageScreen>
  );
}
