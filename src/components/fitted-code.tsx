import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';

const MAX_FONT_SIZE = 104;
/** The width of "W", the widest character, as a fraction of the font size. */
const MAX_CHARACTER_WIDTH_RATIO = 0.92;
const LINE_HEIGHT_RATIO = 1.2;
/** Assumed until the first layout: the content width of a sheet on a typical phone. */
const INITIAL_WIDTH = 358;

/** A ticket or pairing code at the largest size that fits one line. A browser ignores `adjustsFontSizeToFit`. */
export function FittedCode({ code, testID }: { code: string; testID?: string }) {
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const fontSize = Math.min(MAX_FONT_SIZE, Math.floor(width / (code.length * MAX_CHARACTER_WIDTH_RATIO)));
  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || INITIAL_WIDTH)}>
      <AppText
        testID={testID}
        variant="hero"
        color="accent"
        isCentered
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
      >
        {code}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch' } });
