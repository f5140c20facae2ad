import { useState } from 'react';

import { Banner } from '@/components/banner';
import { FormSheet } from '@/components/form-sheet';
import { useCloseWithToast } from '@/components/use-close-with-toast';
import type { StaffUser } from '@/domain/documents';
import { useStaffUser } from '@/features/auth/use-session';
import { useLocale } from '@/i18n';
import { useCallableMutation } from '@/services/hooks/use-callable';

import { getMemberName } from './member-name';
import { RoleList } from './role-list';

export function ChangeRoleSheet({ member, onClose }: { member: StaffUser; onClose: () => void }) {
  const { t } = useLocale();
  const isSelf = useStaffUser().id === member.id;
  const [role, setRole] = useState(member.role);
  const mutation = useCallableMutation('updateStaffRole');
  const closeWithToast = useCloseWithToast(onClose);
  return (
    <FormSheet
      title={t('management.team.changeRole')}
      subtitle={getMemberName(member)}
      hasEdits={false}
      mutation={mutation}
      onSubmit={() =>
        mutation.mutate({ user_id: member.id, role }, { onSuccess: () => closeWithToast(t('common.saved')) })
      }
      onClose={onClose}
    >
      <RoleList value={role} onChange={setRole} />
      {isSelf && role !== 'admin' && <Banner tone="warning" message={t('management.team.selfDemotion')} />}
    </FormSheet>
  );
}
