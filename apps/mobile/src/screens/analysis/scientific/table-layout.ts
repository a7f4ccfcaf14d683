import { MAX_FONT_SCALE } from '../../../constants/typography';
import type { ColumnId } from '../../../i18n/analysis-columns';

const COLUMN_WIDTHS: Record<ColumnId, number> = {
  cohensD: 56,
  pValue: 64,
  oddsRatio: 84,
  exposedCount: 76,
  unexposedCount: 100,
  treatedCount: 96,
  untreatedCount: 108,
  testMean: 84,
  controlMean: 84,
  cohensDInterval: 132,
  oddsRatioInterval: 132,
  bestWindow: 108,
  correctedPValue: 96,
  evidence: 156,
};

const NAME_COLUMN = { windowShare: 0.34, minWidth: 116, maxWidth: 220 };

export interface TableLayout {
  nameWidth: number;
  columnWidths: number[];
  width: number;
}

/** Value columns grow with the text size. The sticky column does not, so that values stay in view beside it. */
export function getTableLayout(columnIds: ColumnId[], window: { width: number; fontScale: number }): TableLayout {
  const scale = Math.min(Math.max(1, window.fontScale), MAX_FONT_SCALE.compact);
  const { windowShare, minWidth, maxWidth } = NAME_COLUMN;
  const nameWidth = Math.min(Math.max(minWidth, Math.round(window.width * windowShare)), maxWidth);
  const columnWidths = columnIds.map((id) => Math.round(COLUMN_WIDTHS[id] * scale));
  return { nameWidth, columnWidths, width: columnWidths.reduce((sum, width) => sum + width, nameWidth) };
}
