import { OptionSheet } from '@/components/option-sheet';
import type { Unit } from '@/domain/documents';
import { useStaffServicePoint } from '@/features/units/use-staff-unit';
import { useLocale } from '@/i18n';

export function ServicePointSheet({ unit, onClose }: { unit: Unit; onClose: () => void }) {
  const { t } = useLocale();
  const { servicePoints = [], servicePoint, selectServicePoint } = useStaffServicePoint(unit);
  return (
    <OptionSheet
      title={t('queue.room.choose')}
      subtitle={t('queue.room.chooseHint')}
      options={servicePoints.filter(({ active }) => active).map(({ id, label }) => ({ value: id, label }))}
      value={servicePoint?.id}
      onSelect={selectServicePoint}
      onClose={onClose}
    />
  );
}
