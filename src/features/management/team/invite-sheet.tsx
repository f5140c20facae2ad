import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { FormSheet } from '@/components/form-sheet';
import { FormTextField } from '@/components/form-text-field';
import { useToast } from '@/components/toast';
import { invitationSchema } from '@/domain/callables/admin';
import { useLocale } from '@/i18n';
import { useCallableMutation } from '@/services/hooks/use-callable';
import { useServices } from '@/services/services-context';

import { useEditorForm } from '../shared/use-editor-form';
import { RoleList } from './role-list';

const formSchema = invitationSchema.extend({ name: invitationSchema.shape.name.unwrap() });

export function InviteSheet({ onClose }: { onClose: () => void }) {
  const { t, language } = useLocale();
  const { auth, device } = useServices();
  const showToast = useToast();
  const { form, values, hasEdits, setField } = useEditorForm(formSchema, { email: '', name: '', role: 'operator' });
  // One id for the lifetime of the sheet, so that the server recognizes a retry after a lost response.
  const [requestId] = useState(() => device.createUuid());
  const invitation = useCallableMutation('inviteStaffUser');

  // The person is on the team even if the email fails, so the sheet closes either way.
  const passwordEmail = useMutation({
    mutationFn: (email: string) => auth.sendPasswordResetEmail(email, language),
    onSettled(_result, error, email) {
      onClose();
      if (error) showToast({ tone: 'warning', message: t('management.team.invitedWithoutEmail', { email }) });
      else showToast({ tone: 'success', message: t('management.team.emailSent', { email }) });
    },
  });

  const sendInvitation = form.handleSubmit((fields) =>
    invitation.mutate(
      { ...fields, request_id: requestId },
      {
        onSuccess({ needs_password }) {
          if (needs_password) return passwordEmail.mutate(fields.email);
          onClose();
          showToast({ tone: 'success', message: t('management.team.addedExisting', { email: fields.email }) });
        },
      },
    ),
  );

  return (
    <FormSheet
      title={t('management.team.invite')}
      subtitle={t('management.team.inviteHint')}
      submitLabel={t('management.team.sendInvitation')}
      hasEdits={hasEdits}
      mutation={{ isPending: invitation.isPending || passwordEmail.isPending, error: invitation.error }}
      onSubmit={sendInvitation}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="email"
        label={t('management.team.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('name')}
      />
      <FormTextField
        control={form.control}
        name="name"
        label={t('management.team.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <RoleList value={values.role} onChange={(role) => setField('role', role)} />
    </FormSheet>
  );
}
