import { Platform, StyleSheet, useWindowDimensions, type TextStyle } from 'react-native';

import { tvCanvas } from '@/theme';

/** Android TV reports 960×540. Below that scale, 26 px canvas text would be unreadable on a phone. */
const MIN_SCALE = 0.5;
const MIN_COMPACT_SCALE = 0.55;
const MAX_COMPACT_SCALE = 1;
/** The canvas pixels across a compact window's shorter side, between the two scale limits. */
const COMPACT_CANVAS_SIZE = 1400;

export interface TvCanvas {
  /** Window points per canvas pixel. */
  scale: number;
  /** True in a small or portrait window, where columns stack and scroll. */
  isCompact: boolean;
}

export function useTvCanvas(): TvCanvas {
  const { width, height } = useWindowDimensions();
  const scale = Math.min(width / tvCanvas.width, height / tvCanvas.height);
  // A TV box with a nonstandard density reports less than 960×540, and a remote cannot scroll the compact board.
  const isLargeEnough = Platform.isTV || scale >= MIN_SCALE;
  if (isLargeEnough && width > height) return { scale, isCompact: false };
  const compactScale = Math.min(width, height) / COMPACT_CANVAS_SIZE;
  return { scale: Math.min(Math.max(compactScale, MIN_COMPACT_SCALE), MAX_COMPACT_SCALE), isCompact: true };
}

const UNITLESS_PROPERTIES = new Set(['flex', 'flexGrow', 'flexShrink', 'opacity', 'zIndex', 'aspectRatio']);

function scaleStyle(style: TextStyle, scale: number): TextStyle {
  const entries = Object.entries(style).map(([property, value]) => [
    property,
    typeof value === 'number' && !UNITLESS_PROPERTIES.has(property) ? value * scale : value,
  ]);
  return Object.fromEntries(entries);
}

/** Takes styles in canvas pixels and returns a hook that gives them scaled to the window. */
export function createTvStyles<Styles extends Record<string, TextStyle>>(canvasStyles: Styles): () => Styles {
  let cached: { scale: number; styles: Styles } | null = null;

  function getScaledStyles(scale: number): Styles {
    if (cached?.scale !== scale) {
      const entries = Object.entries<TextStyle>(canvasStyles).map(([name, style]) => [name, scaleStyle(style, scale)]);
      cached = { scale, styles: StyleSheet.create(Object.fromEntries(entries)) as Styles };
    }
    return cached.styles;
  }

  return function useTvStyles() {
    return getScaledStyles(useTvCanvas().scale);
  };
}
