import { fitLineFontSize } from '@/components/tv/text-fit';
import { TvCondensedText } from '@/components/tv/tv-condensed-text';
import type { ColorName } from '@/theme';

/** In canvas pixels: capitals of at least 51 mm on a 55-inch set. */
const MIN_SIZE = 116;

/** Returns the font size of `code` in Large text: up to `maxSize` if `width` allows it, and at least 116 px. */
export function getLargeCodeSize(code: string, width: number, maxSize = MIN_SIZE): number {
  return Math.max(MIN_SIZE, fitLineFontSize(code, width, maxSize));
}

interface LargeCodeProps {
  code: string;
  /** In canvas pixels. */
  width: number;
  maxSize?: number;
  color?: ColorName;
}

/** A ticket code in Large text. The widest codes exceed half of the canvas at 116 px, so they are condensed. */
export function LargeCode({ code, width, maxSize, color }: LargeCodeProps) {
  const size = getLargeCodeSize(code, width, maxSize);
  return (
    <TvCondensedText size={size} maxWidth={width} lineHeightRatio={1.05} weight="extrabold" color={color}>
      {code}
    </TvCondensedText>
  );
}
