import { useState } from 'react';

import { ActionSheet } from '@/components/action-sheet';
import { Button } from '@/components/button';
import { ListGroup, ListRow, Section } from '@/components/list';
import { useToast } from '@/components/toast';
import type { StaffUser } from '@/domain/documents';
import { isPairedDisplay } from '@/domain/paired-display';
import { getErrorMessage, useLocale } from '@/i18n';
import { useServices } from '@/services/services-context';

import { ManageScreen, MissingDataScreen } from '../shared/manage-screen';
import { sortByLabel } from '../shared/sort-by-label';
import { combineLiveData, useOrganisation, useOrganisationQuery } from '../shared/use-organisation-data';
import { ChangeRoleSheet } from './change-role-sheet';
import { InviteSheet } from './invite-sheet';
import { getMemberName } from './member-name';
import { RemoveMemberSheet } from './remove-member-sheet';

type OpenSheet = { name: 'invite' } | { name: 'actions' | 'role' | 'remove'; member: StaffUser };

interface MemberActionSheetProps {
  member: StaffUser;
  onOpenSheet: (sheet: OpenSheet) => void;
  onClose: () => void;
}

function MemberActionSheet({ member, onOpenSheet, onClose }: MemberActionSheetProps) {
  const { t, language } = useLocale();
  const { auth } = useServices();
  const showToast = useToast();

  function sendPasswordEmail(): void {
    auth.sendPasswordResetEmail(member.email, language).then(
      () => showToast({ tone: 'success', message: t('management.team.emailSent', { email: member.email }) }),
      (error: unknown) => showToast({ tone: 'error', message: getErrorMessage(error, t) }),
    );
  }
  return (
    <ActionSheet
      title={getMemberName(member)}
      subtitle={member.name && member.email}
      onClose={onClose}
      actions={[
        {
          icon: 'key-outline',
          title: t('management.team.changeRole'),
          onPress: () => onOpenSheet({ name: 'role', member }),
        },
        { icon: 'mail-outline', title: t('management.team.sendEmail'), onPress: sendPasswordEmail },
        {
          icon: 'person-remove-outline',
          title: t('management.team.remove'),
          isDestructive: true,
          onPress: () => onOpenSheet({ name: 'remove', member }),
        },
      ]}
    />
  );
}

export function TeamScreen() {
  const { t } = useLocale();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const source = combineLiveData({ organisation: useOrganisation(), staffUsers: useOrganisationQuery('staffUsers') });
  const title = t('management.team.title');
  if (!source.data) return <MissingDataScreen title={title} source={source} />;

  const { organisation, staffUsers } = source.data;
  const members = sortByLabel(
    staffUsers.filter((staffUser) => !isPairedDisplay(staffUser)),
    getMemberName,
  );
  const closeSheet = () => setSheet(null);
  return (
    <ManageScreen
      title={title}
      footer={<Button icon="add" label={t('management.team.invite')} onPress={() => setSheet({ name: 'invite' })} />}
    >
      <Section note={t(members.length === 1 ? 'management.team.aloneNote' : 'errors.owner_protected')}>
        <ListGroup>
          {members.map((member) => {
            const isOwner = member.id === organisation.owner_id;
            return (
              <ListRow
                key={member.id}
                title={getMemberName(member)}
                subtitle={member.name && member.email}
                value={isOwner ? t('management.team.owner') : t(`common.roles.${member.role}`)}
                onPress={isOwner ? undefined : () => setSheet({ name: 'actions', member })}
              />
            );
          })}
        </ListGroup>
      </Section>
      {sheet?.name === 'invite' && <InviteSheet onClose={closeSheet} />}
      {sheet?.name === 'actions' && (
        <MemberActionSheet member={sheet.member} onOpenSheet={setSheet} onClose={closeSheet} />
      )}
      {sheet?.name === 'role' && <ChangeRoleSheet member={sheet.member} onClose={closeSheet} />}
      {sheet?.name === 'remove' && (
        <RemoveMemberSheet
          member={sheet.member}
          pairedDisplays={staffUsers.filter((staffUser) => staffUser.approved_by === sheet.member.id)}
          onClose={closeSheet}
        />
      )}
    </ManageScreen>
  );
}
