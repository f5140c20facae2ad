import { useState, type ReactNode } from 'react';

import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Sheet, type SheetProps } from '@/components/sheet';
import { useLocale } from '@/i18n';

import { DiscardSheet } from './discard-sheet';

interface FormSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose'> {
  submitLabel?: string;
  hasEdits: boolean;
  mutation: { isPending: boolean; error: unknown };
  onSubmit: () => void;
  children: ReactNode;
}

/** A sheet with a submit button. It stays open while `mutation` is pending, and asks before dropping edits. */
export function FormSheet({ submitLabel, hasEdits, mutation, onSubmit, onClose, children, ...props }: FormSheetProps) {
  const { t } = useLocale();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (mutation.isPending) return;
    if (hasEdits) setIsConfirmingDiscard(true);
    else onClose();
  }
  return (
    <Sheet onClose={requestClose} {...props}>
      {children}
      <ErrorBanner error={mutation.error} />
      <Button label={submitLabel ?? t('common.save')} isBusy={mutation.isPending} onPress={onSubmit} />
      {isConfirmingDiscard && <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />}
    </Sheet>
  );
}
