import { View } from 'react-native';

import { colors, radii } from '@/theme';

/** A non-interactive switch. Its row is the control, because React Native's Switch does not exist on tvOS. */
export function Toggle({ isOn, height }: { isOn: boolean; height: number }) {
  return (
    <View
      style={{
        width: height * 1.75,
        height,
        padding: height * 0.1,
        alignItems: isOn ? 'flex-end' : 'flex-start',
        borderRadius: radii.pill,
        backgroundColor: isOn ? colors.success : colors.outline,
      }}
    >
      <View style={{ flex: 1, aspectRatio: 1, borderRadius: radii.pill, backgroundColor: colors.textPrimary }} />
    </View>
  );
}
