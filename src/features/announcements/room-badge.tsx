import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { fitFontSize } from '@/components/tv/text-fit';
import { useTvCanvas } from '@/components/tv/tv-canvas';
import { TvFittedText } from '@/components/tv/tv-fitted-text';
import { TvIcon } from '@/components/tv/tv-text';
import { colors } from '@/theme';

import { FLASH_ANIMATION } from './flash-animation';

interface RoomBadgeProps {
  label: string;
  /** The badge's maximum size, in canvas pixels. */
  width: number;
  height: number;
  isFlashing?: boolean;
  testID?: string;
}

const MAX_FONT_SIZE = 200;

/** The room of a call. The filled layer covers the outlined one, so a flash changes only an opacity. */
export function RoomBadge({ label, width, height, isFlashing, testID }: RoomBadgeProps) {
  const { scale } = useTvCanvas();
  const box = { width: width * 0.76, height: height * 0.8, maxSize: MAX_FONT_SIZE };
  const iconSize = Math.min(fitFontSize(label, box), width * 0.1);
  const borderWidth = height * 0.035;
  const layerStyle = {
    gap: width * 0.02 * scale,
    paddingHorizontal: width * 0.05 * scale,
    paddingVertical: height * 0.06 * scale,
    borderWidth: borderWidth * scale,
    borderRadius: Math.min(height / 2, width * 0.14) * scale,
  };

  function renderContent(color: 'accent' | 'accentForeground', textTestId?: string) {
    return (
      <>
        <TvIcon name="location-sharp" size={iconSize} color={color} />
        <TvFittedText testID={textTestId} box={box} weight="extrabold" color={color} isCentered>
          {label}
        </TvFittedText>
      </>
    );
  }

  return (
    <View>
      <View style={[styles.layer, layerStyle]}>{renderContent('accent', testID)}</View>
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.layer, styles.filledLayer, layerStyle, isFlashing && FLASH_ANIMATION]}
      >
        {renderContent('accentForeground')}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flexDirection: 'row', alignItems: 'center', borderColor: colors.accent },
  filledLayer: { backgroundColor: colors.accent },
});
