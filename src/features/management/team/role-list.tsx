import { SheetRows } from '@/components/sheet';
import { ROLES, type Role } from '@/domain/documents';
import { useLocale } from '@/i18n';

import { RadioList } from '../shared/radio-list';

export function RoleList({ value, onChange }: { value: Role; onChange: (role: Role) => void }) {
  const { t } = useLocale();
  const options = ROLES.map((role) => ({
    value: role,
    label: t(`common.roles.${role}`),
    description: t(`management.team.roleDescriptions.${role}`),
  }));
  return (
    <SheetRows>
      <RadioList label={t('management.team.role')} options={options} value={value} onChange={onChange} />
    </SheetRows>
  );
}
