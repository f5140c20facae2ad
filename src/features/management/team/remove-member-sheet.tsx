import { useState } from 'react';

import { ConfirmSheet } from '@/components/confirm-sheet';
import { SheetRows } from '@/components/sheet';
import { SwitchRow } from '@/components/switch-row';
import { useCloseWithToast } from '@/components/use-close-with-toast';
import type { StaffUser } from '@/domain/documents';
import { compareLabels } from '@/domain/text';
import { useStaffUser } from '@/features/auth/use-session';
import { useLocale } from '@/i18n';
import { useCallableMutation } from '@/services/hooks/use-callable';

import { getMemberName } from './member-name';

interface RemoveMemberSheetProps {
  member: StaffUser;
  /** The displays that `member` approved. */
  pairedDisplays: StaffUser[];
  onClose: () => void;
}

export function RemoveMemberSheet({ member, pairedDisplays, onClose }: RemoveMemberSheetProps) {
  const { t } = useLocale();
  const isSelf = useStaffUser().id === member.id;
  const [removesDisplays, setRemovesDisplays] = useState(false);
  const mutation = useCallableMutation('removeStaffUser');
  const closeWithToast = useCloseWithToast(onClose);
  const name = getMemberName(member);

  function removeMember(): void {
    mutation.mutate(
      { user_id: member.id, remove_paired_displays: removesDisplays },
      { onSuccess: () => closeWithToast(t('management.team.removed', { name })) },
    );
  }
  return (
    <ConfirmSheet
      isDestructive
      title={t('management.removeTitle', { name })}
      message={t(isSelf ? 'management.team.removeSelfMessage' : 'management.team.removeMessage')}
      confirmLabel={t('management.team.remove')}
      isBusy={mutation.isPending}
      error={mutation.error}
      onConfirm={removeMember}
      onClose={onClose}
    >
      {pairedDisplays.length > 0 && (
        <SheetRows>
          <SwitchRow
            title={t('management.team.removeTvs')}
            subtitle={pairedDisplays
              .map((display) => display.name)
              .sort(compareLabels)
              .join(' · ')}
            isOn={removesDisplays}
            onChange={setRemovesDisplays}
          />
        </SheetRows>
      )}
    </ConfirmSheet>
  );
}
