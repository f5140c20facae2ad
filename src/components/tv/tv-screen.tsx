import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '@/i18n';
import { colors, tvCanvas } from '@/theme';

import { LogoMark } from '../logo-mark';
import { fitLineFontSize } from './text-fit';
import { createTvStyles, useTvCanvas } from './tv-canvas';
import { TvIconButton } from './tv-icon-button';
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

/** Below this content width, such as on an upright phone, rows of text take two lines. */
const MIN_WIDE_CONTENT_WIDTH = 900;

/** Returns the size of the area inside the overscan margins, in canvas pixels. */
export function useContentSize(): { width: number; height: number; isNarrow: boolean } {
  const window = useWindowDimensions();
  const { horizontal, vertical } = useOverscan();
  const { scale } = useTvCanvas();
  const width = (window.width - 2 * horizontal) / scale;
  return { width, height: (window.height - 2 * vertical) / scale, isNarrow: width < MIN_WIDE_CONTENT_WIDTH };
}

export function TvScreen({ children }: { children: ReactNode }) {
  const { horizontal, vertical } = useOverscan();
  const styles = useStyles();
  return <View style={[styles.screen, { paddingHorizontal: horizontal, paddingVertical: vertical }]}>{children}</View>;
}

const MAX_TITLE_SIZE = 46;
/** Two lines of this size fit the header's height. */
const MIN_TITLE_SIZE = 30;
const TITLE_WIDTH_RATIO = 0.6;
/** The width that a TV's header leaves beside the audio badge, the status and the clock. */
const MAX_TITLE_WIDTH = 720;

interface TvHeaderProps {
  title: string;
  /** Replaces the logo with a back button. */
  onBack?: () => void;
  children?: ReactNode;
}

/** The logo and a title, with `children` at the end. */
export function TvHeader({ title, onBack, children }: TvHeaderProps) {
  const { t } = useLocale();
  const styles = useStyles();
  const { scale } = useTvCanvas();
  const titleWidth = Math.min(MAX_TITLE_WIDTH, useContentSize().width * TITLE_WIDTH_RATIO);
  const titleSize = Math.max(MIN_TITLE_SIZE, fitLineFontSize(title, titleWidth, MAX_TITLE_SIZE));
  return (
    <View style={styles.header}>
      {onBack ? (
        <TvIconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
      ) : (
        <LogoMark size={64 * scale} />
      )}
      <TvText
        role="heading"
        size={titleSize}
        lineHeightRatio={1.2}
        weight="extrabold"
        numberOfLines={titleSize === MIN_TITLE_SIZE ? 2 : 1}
        style={styles.title}
      >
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
