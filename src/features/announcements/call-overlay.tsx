import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { createTvStyles, useTvCanvas } from '@/components/tv/tv-canvas';
import { TvFittedText } from '@/components/tv/tv-fitted-text';
import { useContentSize, useOverscan } from '@/components/tv/tv-screen';
import { TvIcon } from '@/components/tv/tv-text';
import { useScreenReaderAnnouncement } from '@/components/tv/use-screen-reader-announcement';
import { useLocale } from '@/i18n';
import { colors } from '@/theme';

import type { QueuedAnnouncement } from './announcement-queue';
import { FLASH_ANIMATION } from './flash-animation';
import { PendingCalls } from './pending-calls';
import { RoomBadge } from './room-badge';

interface CallOverlayProps {
  announcement: QueuedAnnouncement;
  pendingAnnouncements: QueuedAnnouncement[];
  isFlashing: boolean;
}

const PADDING = 32;
const CAPTION_HEIGHT = 100;
const CAPTION_ICON_SIZE = 68;
const FOOTER_HEIGHT = 72;
const MAX_TITLE_SIZE = 300;
/** In a portrait window the title and the room stay together in the middle. */
const MAX_CALL_HEIGHT = 1000;

/** Covers the screen during a call. Every size is computed, so the first frame is final. */
export function CallOverlay({ announcement, pendingAnnouncements, isFlashing }: CallOverlayProps) {
  const { title, ticketCode, servicePointLabel, isByCode } = announcement;
  const { t, language } = useLocale();
  const { scale } = useTvCanvas();
  const overscan = useOverscan();
  const contentSize = useContentSize();
  const styles = useStyles();
  useScreenReaderAnnouncement(`${t('display.nowCalling')}: ${title}, ${servicePointLabel}`);

  const width = contentSize.width - 2 * PADDING;
  const callHeight = Math.min(MAX_CALL_HEIGHT, contentSize.height - 2 * PADDING - CAPTION_HEIGHT - FOOTER_HEIGHT);
  const label = t('display.nowCalling').toLocaleUpperCase(language);
  const caption = isByCode ? label : `${label} · ${ticketCode}`;
  const captionBox = { width: width - 2 * CAPTION_ICON_SIZE, height: CAPTION_HEIGHT, maxSize: 64 };

  return (
    <View testID="call-overlay" role="alert" aria-modal style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Animated.View
        testID="overlay-frame"
        style={[StyleSheet.absoluteFill, styles.frame, isFlashing && FLASH_ANIMATION]}
      />
      <View style={[styles.card, { marginHorizontal: overscan.horizontal, marginVertical: overscan.vertical }]}>
        <View style={styles.caption}>
          <TvIcon name="volume-high" size={CAPTION_ICON_SIZE} color="accent" />
          <TvFittedText box={captionBox} weight="extrabold" color="accent" isCentered>
            {caption}
          </TvFittedText>
        </View>
        <View style={[styles.call, { gap: callHeight * 0.03 * scale }]}>
          <TvFittedText
            testID="overlay-title"
            box={{ width, height: callHeight * 0.56, maxSize: MAX_TITLE_SIZE }}
            weight="extrabold"
            isCentered
          >
            {title}
          </TvFittedText>
          <RoomBadge
            testID="overlay-room"
            label={servicePointLabel}
            width={width}
            height={callHeight * 0.39}
            isFlashing={isFlashing}
          />
        </View>
        <View style={styles.footer}>
          <PendingCalls announcements={pendingAnnouncements} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createTvStyles({
  overlay: { backgroundColor: colors.background },
  frame: { backgroundColor: colors.accent },
  card: { flex: 1, padding: PADDING, borderRadius: 48, backgroundColor: colors.background },
  caption: { height: CAPTION_HEIGHT, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 24 },
  call: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  footer: { height: FOOTER_HEIGHT, justifyContent: 'flex-end' },
});
