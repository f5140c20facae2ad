/* Every size in this file is in canvas pixels. The board is computed, not measured, so text fits in the first frame. */

const HEADER_HEIGHT = 72;
export const TOUCH_HEADER_HEIGHT = 96;
export const BANNER_HEIGHT = 76;
export const COLUMN_HEADING_HEIGHT = 52;
export const SECTION_GAP = 18;
const COLUMN_GAP = 40;
export const CARD_GAP = 12;

const STANDARD_PRESET = {
  waitingWidthRatio: 0.557,
  waitingLimit: 12,
  waitingColumnCount: 2,
  earlierCallLimit: 7,
  latestCallHeightRatio: 0.32,
  stackedHeights: { card: 108, latestCall: 228, earlierCall: 66 },
};

const LARGE_TEXT_PRESET = {
  waitingWidthRatio: 0.5,
  waitingLimit: 4,
  waitingColumnCount: 1,
  earlierCallLimit: 2,
  latestCallHeightRatio: 0.5,
  stackedHeights: { card: 160, latestCall: 340, earlierCall: 150 },
};

export interface WaitingLayout {
  width: number;
  limit: number;
  columnCount: number;
  cardWidth: number;
  cardHeight: number;
}

export interface RecentLayout {
  width: number;
  latestCallHeight: number;
  earlierCallLimit: number;
  earlierCallHeight: number;
}

interface BoardLayout {
  waiting: WaitingLayout;
  recent: RecentLayout;
  bandRowHeight: number;
}

interface BoardOptions {
  /** The area inside the overscan margins. */
  width: number;
  height: number;
  isCompact: boolean;
  isNarrow: boolean;
  isTouch: boolean;
  isLargeText: boolean;
  hasBanner: boolean;
  bandRowCount: number;
}

/** Returns the width or height of each of `cardCount` cards that fill `totalSize`, with gaps between them. */
function getCardSize(totalSize: number, cardCount: number): number {
  return (totalSize - CARD_GAP * (cardCount - 1)) / cardCount;
}

function getBandRowHeight({ isNarrow, bandRowCount }: BoardOptions): number {
  if (isNarrow) return 200;
  return bandRowCount > 1 ? 82 : 96;
}

function getColumnHeight(options: BoardOptions): number {
  const headerHeight = options.isTouch ? TOUCH_HEADER_HEIGHT : HEADER_HEIGHT;
  const bannerHeight = options.hasBanner ? BANNER_HEIGHT + SECTION_GAP : 0;
  const bandHeight = options.bandRowCount > 0 ? options.bandRowCount * getBandRowHeight(options) + SECTION_GAP : 0;
  return options.height - headerHeight - SECTION_GAP - bannerHeight - COLUMN_HEADING_HEIGHT - bandHeight;
}

/** Side by side, the columns share the height that the banner and the band leave. Stacked, they scroll. */
export function getBoardLayout(options: BoardOptions): BoardLayout {
  const { width, isCompact, isNarrow, isLargeText } = options;
  const preset = isLargeText ? LARGE_TEXT_PRESET : STANDARD_PRESET;
  const columnCount = isNarrow ? 1 : preset.waitingColumnCount;
  const waitingWidth = isCompact ? width : (width - COLUMN_GAP) * preset.waitingWidthRatio;
  const columnHeight = getColumnHeight(options);
  const latestCallHeight = columnHeight * preset.latestCallHeightRatio;
  const heights = isCompact
    ? preset.stackedHeights
    : {
        card: getCardSize(columnHeight, preset.waitingLimit / columnCount),
        latestCall: latestCallHeight,
        earlierCall: (columnHeight - latestCallHeight - CARD_GAP) / preset.earlierCallLimit,
      };
  return {
    waiting: {
      width: waitingWidth,
      limit: preset.waitingLimit,
      columnCount,
      cardWidth: getCardSize(waitingWidth, columnCount),
      cardHeight: heights.card,
    },
    recent: {
      width: isCompact ? width : width - COLUMN_GAP - waitingWidth,
      latestCallHeight: heights.latestCall,
      earlierCallLimit: preset.earlierCallLimit,
      earlierCallHeight: heights.earlierCall,
    },
    bandRowHeight: getBandRowHeight(options),
  };
}
