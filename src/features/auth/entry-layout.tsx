import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { LogoMark } from '@/components/logo-mark';
import { useWindowClass } from '@/components/use-window-class';
import { spacing } from '@/theme';

const MAX_CONTENT_WIDTH = 420;

/** The logo, a title and a message above `children`. Goes inside a `FormScreen`; centered on wide windows. */
export function EntryLayout({ title, message, children }: { title: string; message: string; children: ReactNode }) {
  const isPhone = useWindowClass() === 'phone';
  return (
    <View style={[styles.layout, !isPhone && styles.centeredLayout]}>
      <View style={styles.heading}>
        <LogoMark size={56} />
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.xl },
  centeredLayout: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.xxl * 2,
  },
  heading: { gap: spacing.sm, marginBottom: spacing.sm },
  title: { marginTop: spacing.md },
});
