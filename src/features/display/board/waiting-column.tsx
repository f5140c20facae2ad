import { View } from 'react-native';

import { useTvCanvas } from '@/components/tv/tv-canvas';
import { useLocale } from '@/i18n';

import { useBoardState } from '../display-context';
import { BoardColumn, EmptyColumn } from './board-column';
import { CARD_GAP, type WaitingLayout } from './board-layout';
import { WaitingCard } from './waiting-card';

export function WaitingColumn({ layout, isLargeText }: { layout: WaitingLayout; isLargeText: boolean }) {
  const { t } = useLocale();
  const { scale, isCompact } = useTvCanvas();
  const tickets = useBoardState((state) => state.waitingTickets).slice(0, layout.limit);
  const waitingCount = useBoardState((state) => state.waitingCount);
  const hiddenCount = tickets.length === layout.limit ? waitingCount - layout.limit : 0;
  const rowCount = Math.ceil((isCompact ? tickets.length : layout.limit) / layout.columnCount);
  const rowPitch = layout.cardHeight + CARD_GAP;
  const columnPitch = layout.cardWidth + CARD_GAP;

  return (
    <BoardColumn
      title={t('display.waitingQueue')}
      width={layout.width}
      summary={hiddenCount > 0 ? t('display.more', { value: hiddenCount }) : undefined}
    >
      {tickets.length === 0 ? (
        <EmptyColumn
          icon="people-outline"
          title={t('display.emptyQueue.title')}
          message={t('display.emptyQueue.message')}
        />
      ) : (
        // The cards share one parent, so a card can slide from one column to the other.
        <View style={{ height: (rowCount * rowPitch - CARD_GAP) * scale }}>
          {tickets.map((ticket, index) => (
            <WaitingCard
              key={ticket.id}
              ticket={ticket}
              rank={index + 1}
              top={(index % rowCount) * rowPitch}
              start={Math.floor(index / rowCount) * columnPitch}
              width={layout.cardWidth}
              height={layout.cardHeight}
              isLargeText={isLargeText}
            />
          ))}
        </View>
      )}
    </BoardColumn>
  );
}
