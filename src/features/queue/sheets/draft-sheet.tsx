import { useState } from 'react';

import { ConfirmSheet } from '@/components/confirm-sheet';
import { Sheet, type SheetProps } from '@/components/sheet';
import { useLocale } from '@/i18n';

/** A sheet that asks before closing while `hasUnsavedText`. */
export function DraftSheet({ hasUnsavedText, onClose, children, ...props }: SheetProps & { hasUnsavedText: boolean }) {
  const { t } = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Sheet {...props} onClose={() => (hasUnsavedText ? setIsConfirming(true) : onClose())}>
      {children}
      {isConfirming && (
        <ConfirmSheet
          title={t('queue.discard.title')}
          message={t('queue.discard.message')}
          confirmLabel={t('queue.discard.confirm')}
          cancelLabel={t('queue.discard.keep')}
          isDestructive
          onConfirm={onClose}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Sheet>
  );
}
