import { BaseText, type BaseTextProps } from '../base-text';
import { Icon, type IconProps } from '../icon';
import { useTvCanvas } from './tv-canvas';

export interface TvTextProps extends BaseTextProps {
  /** Canvas pixels, at least 26. */
  size?: number;
  lineHeightRatio?: number;
  isLabel?: boolean;
}

/** Text on the TV canvas. It ignores the system font scale; the Large text setting serves that purpose. */
export function TvText({ size = 32, lineHeightRatio = 1.25, ...props }: TvTextProps) {
  const fontSize = size * useTvCanvas().scale;
  return <BaseText allowFontScaling={false} fontSize={fontSize} lineHeight={fontSize * lineHeightRatio} {...props} />;
}

/** An `Icon` whose `size` is in canvas pixels. */
export function TvIcon({ size = 40, ...props }: IconProps) {
  return <Icon size={size * useTvCanvas().scale} {...props} />;
}
