import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, tvCanvas } from '@/theme';

import { LogoMark } from '../logo-mark';
import { createTvStyles, useTvCanvas } from './tv-canvas';
import { TvText } from './tv-text';

/** Returns the margins that a TV may crop: 5% a side, or the safe-area inset where that is larger. */
export function useOverscan(): { horizontal: number; vertical: number } {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const ratio = tvCanvas.overscanRatio;
  return {
    horizontal: Math.max(width * ratio, insets.left, insets.right),
    vertical: Math.max(Math.min(width, height) * ratio, insets.top, insets.bottom),
  };
}

export function TvScreen({ children }: { children: ReactNode }) {
  const { horizontal, vertical } = useOverscan();
  const styles = useStyles();
  return <View style={[styles.screen, { paddingHorizontal: horizontal, paddingVertical: vertical }]}>{children}</View>;
}

/** The logo and a title, with `children` at the end. */
export function TvHeader({ title, children }: { title: string; children?: ReactNode }) {
  const styles = useStyles();
  const { scale } = useTvCanvas();
  return (
    <View style={styles.header}>
      <LogoMark size={64 * scale} />
      <TvText role="heading" size={46} weight="extrabold" numberOfLines={1} style={styles.title}>
        {title}
      </TvText>
      {children}
    </View>
  );
}

const useStyles = createTvStyles({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { flexDirection: 'row', alignItems: 'center', gap: 22, minHeight: 72 },
  title: { flex: 1 },
});
