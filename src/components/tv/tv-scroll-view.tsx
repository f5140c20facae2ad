import { ScrollView, type ScrollViewProps } from 'react-native';

import { createTvStyles } from './tv-canvas';

const OUTLINE_MARGIN = 14;

/** A list of controls that fills its parent, with a margin for the focus outline, which a ScrollView would clip. */
export function TvScrollView({ style, contentContainerStyle, ...props }: ScrollViewProps) {
  const styles = useStyles();
  return (
    <ScrollView
      style={[styles.scrollView, style]}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const useStyles = createTvStyles({
  scrollView: { flex: 1, marginHorizontal: -OUTLINE_MARGIN },
  content: { padding: OUTLINE_MARGIN },
});
