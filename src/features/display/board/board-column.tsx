import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/icon';
import { createTvStyles, useTvCanvas } from '@/components/tv/tv-canvas';
import { TvEmptyState } from '@/components/tv/tv-empty-state';
import { TvText } from '@/components/tv/tv-text';
import { colors, tvRadii } from '@/theme';

import { COLUMN_HEADING_HEIGHT } from './board-layout';

interface BoardColumnProps {
  title: string;
  /** In canvas pixels. */
  width: number;
  /** Shown at the end of the heading. */
  summary?: string;
  children: ReactNode;
}

export function BoardColumn({ title, width, summary, children }: BoardColumnProps) {
  const { scale } = useTvCanvas();
  const styles = useStyles();
  return (
    <View style={{ width: width * scale }}>
      <View style={styles.heading}>
        <TvText role="heading" size={27} weight="extrabold" color="textSecondary" isLabel>
          {title}
        </TvText>
        {!!summary && (
          <TvText size={34} weight="extrabold">
            {summary}
          </TvText>
        )}
      </View>
      {children}
    </View>
  );
}

export function EmptyColumn(props: { icon: IconName; title: string; message: string }) {
  const styles = useStyles();
  return (
    <View style={styles.emptyCard}>
      <TvEmptyState {...props} />
    </View>
  );
}

const useStyles = createTvStyles({
  heading: {
    height: COLUMN_HEADING_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: 10,
  },
  emptyCard: { flexGrow: 1, borderRadius: tvRadii.card, backgroundColor: colors.surface },
});
