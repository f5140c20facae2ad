import type { ReactNode } from 'react';

import { useLocale } from '@/i18n';

import { AppText } from './app-text';
import { ErrorBanner } from './banner';
import { Button } from './button';
import { Sheet } from './sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** The failure of the last attempt, if any. */
  error?: unknown;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { title, message, confirmLabel, cancelLabel, isDestructive, isBusy, error, onConfirm, onClose, children } =
    props;
  const { t } = useLocale();
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="textSecondary">{message}</AppText>
      {children}
      <ErrorBanner error={error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="outline" onPress={onClose} />
    </Sheet>
  );
}
