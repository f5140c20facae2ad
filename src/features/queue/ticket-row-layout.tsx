import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/app-text';
import { Touchable } from '@/components/touchable';
import type { Ticket } from '@/domain/documents';
import { useLocale } from '@/i18n';
import { spacing } from '@/theme';

import { isLongCode } from './is-long-code';

/** Caps the code and the status, which leaves the name enough width. */
export const MAX_ROW_LABEL_FONT_SCALE = 1.3;

interface TicketRowLayoutProps {
  ticket: Ticket;
  /** What a screen reader says after the code and the name. */
  accessibilityTexts: string[];
  /** Shown below the name. */
  details: ReactNode;
  /** Shown at the end of the row. */
  accessory: ReactNode;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** A ticket's code and name, as the Queue and History lists show them. */
export function TicketRowLayout(props: TicketRowLayoutProps) {
  const { ticket, accessibilityTexts, details, accessory, isBusy, style, onPress } = props;
  const { t } = useLocale();
  const name = ticket.customer_name ?? t('common.noName');
  return (
    <Touchable
      aria-label={[ticket.code, name, ...accessibilityTexts].join(', ')}
      aria-busy={isBusy}
      style={[styles.row, style]}
      onPress={onPress}
    >
      <View style={styles.identity}>
        <AppText weight="extrabold" maxFontSizeMultiplier={MAX_ROW_LABEL_FONT_SCALE} style={styles.code}>
          {ticket.code}
        </AppText>
        <View style={[styles.texts, isLongCode(ticket.code) && styles.stackedTexts]}>
          <AppText color={ticket.customer_name ? 'textPrimary' : 'textSecondary'} numberOfLines={2}>
            {name}
          </AppText>
          {details}
        </View>
      </View>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  identity: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  code: { minWidth: 46 },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 110, alignItems: 'flex-start' },
  stackedTexts: { flexBasis: '100%' },
});
