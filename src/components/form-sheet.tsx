import { useState, type ReactNode } from 'react';

import { useLocale } from '@/i18n';

import { ErrorBanner } from './banner';
import { Button } from './button';
import { DiscardSheet } from './discard-sheet';
import { Sheet, type SheetProps } from './sheet';

interface FormSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'onShow' | 'onClose'> {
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

  // Not nested: iOS leaves the outer Modal presented when two nested ones unmount together.
  if (isConfirmingDiscard) return <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />;
  return (
    <Sheet onClose={requestClose} {...props}>
      {children}
      <ErrorBanner error={mutation.error} />
      <Button label={submitLabel ?? t('common.save')} isBusy={mutation.isPending} onPress={onSubmit} />
    </Sheet>
  );
}
