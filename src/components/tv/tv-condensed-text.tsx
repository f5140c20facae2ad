import { View } from 'react-native';

import { estimateTextWidth } from './text-fit';
import { useTvCanvas } from './tv-canvas';
import { TvText, type TvTextProps } from './tv-text';

interface TvCondensedTextProps extends Omit<TvTextProps, 'style'> {
  /** Both in canvas pixels. */
  size: number;
  maxWidth: number;
  children: string;
}

/** The text's box is wider than the estimate, so that pixel rounding never wraps the last character. */
const BOX_WIDTH_RATIO = 1.1;

/** One line that keeps its `size`, and is scaled horizontally if it is wider than `maxWidth`. */
export function TvCondensedText({ maxWidth, ...props }: TvCondensedTextProps) {
  const { scale } = useTvCanvas();
  const textWidth = estimateTextWidth(props.children, props.size);
  if (textWidth <= maxWidth) return <TvText {...props} />;
  // The text overflows both sides equally, and the transform scales it about its center.
  return (
    <View style={{ width: maxWidth * scale, alignItems: 'center' }}>
      <TvText
        {...props}
        isCentered
        style={{ width: textWidth * BOX_WIDTH_RATIO * scale, transform: [{ scaleX: maxWidth / textWidth }] }}
      />
    </View>
  );
}
