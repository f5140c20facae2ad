import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/i18n';
import { colors, tvRadii } from '@/theme';

import { FocusScope } from './focus-scope';
import { TvButton } from './tv-button';
import { createTvStyles } from './tv-canvas';
import { TvText } from './tv-text';
import { useBackHandler } from './use-remote-control';

interface TvDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/**
 * A confirmation that fills its parent. Render it after the content that it covers, and put that content in an
 * inactive FocusScope. It is not a native Modal, which would cover the call overlay. Back cancels.
 */
export function TvDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
}: TvDialogProps) {
  const { t } = useLocale();
  const styles = useStyles();
  useBackHandler(onCancel);
  return (
    <FocusScope>
      <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
        <View role="alertdialog" aria-modal aria-label={title} style={styles.dialog}>
          <TvText role="heading" size={60} weight="extrabold" isCentered>
            {title}
          </TvText>
          <TvText size={32} color="textSecondary" isCentered>
            {message}
          </TvText>
          <View style={styles.actions}>
            <TvButton
              label={cancelLabel ?? t('common.cancel')}
              variant="outline"
              hasPreferredFocus
              onPress={onCancel}
              style={styles.action}
            />
            <TvButton
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={onConfirm}
              style={styles.action}
            />
          </View>
        </View>
      </View>
    </FocusScope>
  );
}

const useStyles = createTvStyles({
  backdrop: { alignItems: 'center', justifyContent: 'center', padding: 32, backgroundColor: colors.backdrop },
  dialog: {
    width: '100%',
    maxWidth: 1000,
    gap: 20,
    padding: 60,
    borderWidth: 2,
    borderRadius: tvRadii.sheet,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 28, marginTop: 28 },
  action: { flexGrow: 1, flexBasis: 380 },
});
