import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { useToast } from '@/components/toast';
import { useLocale } from '@/i18n';

import { ManageScreen, useGoBack } from './manage-screen';
import { UnsavedEditsGuard } from './unsaved-edits-guard';

interface EditorScreenProps {
  title: string;
  saveLabel?: string;
  editor: { hasEdits: boolean; discardEdits: () => void };
  mutation: { isPending: boolean; isSuccess: boolean; error: unknown };
  onSave: () => void;
  children: ReactNode;
}

/** A form with a Save button. It guards unsaved edits, and goes back once `mutation` succeeds. */
export function EditorScreen({ title, saveLabel, editor, mutation, onSave, children }: EditorScreenProps) {
  const { t } = useLocale();
  const showToast = useToast();
  const goBack = useGoBack();

  // An effect, because the guard must have rendered with `hasEdits` false before the screen can be removed.
  const finishEditing = useEffectEvent(() => {
    showToast({ tone: 'success', message: t('common.saved') });
    goBack();
  });
  useEffect(() => {
    if (mutation.isSuccess) finishEditing();
  }, [mutation.isSuccess]);

  const footer = (
    <>
      <ErrorBanner error={mutation.error} />
      <Button label={saveLabel ?? t('common.save')} isBusy={mutation.isPending} onPress={onSave} />
    </>
  );
  return (
    <ManageScreen title={title} footer={footer}>
      {children}
      <UnsavedEditsGuard hasEdits={editor.hasEdits && !mutation.isSuccess} onDiscard={editor.discardEdits} />
    </ManageScreen>
  );
}
