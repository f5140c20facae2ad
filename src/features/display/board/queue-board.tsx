import { ScrollView, View } from 'react-native';

import { createTvStyles, useTvCanvas } from '@/components/tv/tv-canvas';
import { TvEmptyState, TvLoadingState } from '@/components/tv/tv-empty-state';
import { TvScreen, useContentSize } from '@/components/tv/tv-screen';
import type { UnitSettings } from '@/domain/documents';
import { useDeviceConfig } from '@/features/display-settings/device-config-store';
import { useNewsItems } from '@/features/news/use-news-items';
import { useLocale } from '@/i18n';
import { useServices } from '@/services/services-context';

import { useDisplayState } from '../display-context';
import { BoardHeader, type BoardHeaderProps } from './board-header';
import { getBoardLayout, SECTION_GAP } from './board-layout';
import { BottomBand } from './bottom-band';
import { OfflineBanner } from './offline-banner';
import { RecentColumn } from './recent-column';
import { WaitingColumn } from './waiting-column';

function BoardContent({ settings }: { settings: UnitSettings }) {
  const styles = useStyles();
  const { isCompact } = useTvCanvas();
  const contentSize = useContentSize();
  const isTouch = useServices().formFactor === 'touch';
  const isLargeText = useDeviceConfig((config) => config.large_text);
  const isNewsEnabled = useDeviceConfig((config) => config.news_enabled);
  const isOffline = useDisplayState((state) => state.connection === 'offline');
  const newsItems = useNewsItems({ unitId: settings.unit_id, settings, isEnabled: isNewsEnabled });
  const notice = settings.notice_text;
  const bandRowCount = Number(notice !== '') + Number(newsItems.length > 0);
  const layout = getBoardLayout({
    ...contentSize,
    isCompact,
    isTouch,
    isLargeText,
    hasBanner: isOffline,
    bandRowCount,
  });
  const waitingColumn = <WaitingColumn layout={layout.waiting} isLargeText={isLargeText} />;
  const recentColumn = <RecentColumn layout={layout.recent} isLargeText={isLargeText} />;

  return (
    <>
      {isOffline && <OfflineBanner />}
      {isCompact ? (
        <ScrollView style={isOffline && styles.stale} contentContainerStyle={styles.stackedColumns}>
          {recentColumn}
          {waitingColumn}
        </ScrollView>
      ) : (
        <View style={[styles.columns, isOffline && styles.stale]}>
          {waitingColumn}
          {recentColumn}
        </View>
      )}
      {bandRowCount > 0 && <BottomBand notice={notice} newsItems={newsItems} rowHeight={layout.bandRowHeight} />}
    </>
  );
}

function MissingData() {
  const { t } = useLocale();
  const isOffline = useDisplayState((state) => state.connection === 'offline');
  if (!isOffline) return <TvLoadingState />;
  return (
    <TvEmptyState
      icon="cloud-offline-outline"
      title={t('display.noData.title')}
      message={t('display.noData.message')}
    />
  );
}

/** What the waiting room reads between calls. */
export function QueueBoard(headerProps: BoardHeaderProps) {
  const styles = useStyles();
  const settings = useDisplayState((state) => state.settings);
  return (
    <TvScreen>
      <View style={styles.sections}>
        <BoardHeader {...headerProps} />
        {settings ? <BoardContent settings={settings} /> : <MissingData />}
      </View>
    </TvScreen>
  );
}

const useStyles = createTvStyles({
  sections: { flex: 1, gap: SECTION_GAP },
  columns: { flex: 1, flexDirection: 'row', justifyContent: 'space-between' },
  stackedColumns: { gap: SECTION_GAP },
  // The lowest opacity at which secondary text keeps a contrast of 4.5:1.
  stale: { opacity: 0.75 },
});
