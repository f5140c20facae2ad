import { fitFontSize, getLineHeightRatio, type TextBox } from './text-fit';
import { useTvCanvas } from './tv-canvas';
import { TvText, type TvTextProps } from './tv-text';

interface TvFittedTextProps extends TvTextProps {
  /** In canvas pixels. */
  box: TextBox;
  children: string;
}

/** Text that shrinks and wraps to fit `box`. It is truncated only if `box.minSize` is set and too large. */
export function TvFittedText({ box, style, children, ...props }: TvFittedTextProps) {
  const { scale } = useTvCanvas();
  const size = fitFontSize(children, box);
  const lineHeightRatio = getLineHeightRatio(children);
  const maxLineCount = Math.max(1, Math.floor(box.height / (size * lineHeightRatio)));
  return (
    <TvText
      size={size}
      lineHeightRatio={lineHeightRatio}
      numberOfLines={box.minSize === undefined ? undefined : maxLineCount}
      style={[{ maxWidth: box.width * scale }, style]}
      {...props}
    >
      {children}
    </TvText>
  );
}
