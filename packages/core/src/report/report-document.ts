import type { Language, RatingBand } from '../diary';

/** A report as translated plain text and numbers. `renderReport` lays it out and escapes it. */
export interface ReportDocument {
  language: Language;
  palette: ReportPalette;
  appName: string;
  title: string;
  dateRange: string;
  creationNote: string;
  disclaimer: ParagraphBlock;
  /** `total` follows `value` in small type: "of 90". */
  keyFigures: { value: number; total?: string; label: string }[];
  sections: ReportSection[];
}

/** CSS colours. */
export interface ReportPalette {
  colors: Record<
    | 'background'
    | 'surface'
    | 'primary'
    | 'primaryContainer'
    | 'onSurface'
    | 'onSurfaceVariant'
    | 'divider'
    | 'outline',
    string
  >;
  ratingColors: Record<RatingBand, { track: string; container: string; text: string }>;
}

export interface ReportSection {
  title: string;
  description?: string;
  blocks: ReportBlock[];
  footnote?: string;
}

export type ReportBlock = ParagraphBlock | FindingBlock | TableBlock | ChartBlock | DayBlock;

export interface ParagraphBlock {
  type: 'paragraph';
  /** Runs into the text, in bold. */
  heading?: string;
  text: string;
}

export interface FindingBlock {
  type: 'finding';
  sentence: { text: string; isName: boolean }[];
  evidence: string;
  isConsistent: boolean;
  detail: string;
  /** The exposed group, then the unexposed one. */
  bars: { label: string; mean: number; meanText: string; countText: string }[];
}

export interface TableBlock {
  type: 'table';
  /** Repeats with the column titles on every printed page. */
  title?: string;
  columns: { title: string; isNumeric?: boolean; isWide?: boolean }[];
  rows: TableRow[];
}

export interface TableRow {
  cells: string[];
  isEmphasized?: boolean;
}

export interface ChartBlock {
  type: 'chart';
  title: string;
  summary: string;
  /** One bar per period. Null leaves a gap. */
  ratings: (number | null)[];
  axisLabels: { periodIndex: number; text: string }[];
  /** Strips under the bars, each with the share of a period's days on which something was logged. */
  strips: { label: string; dayShares: number[] }[];
}

export interface DayBlock {
  type: 'day';
  title: string;
  subtitle: string;
  ratings: { text: string; rating: number }[];
  note?: string;
  events: { time: string; title: string; detail: string }[];
  /** Stands under `events`, to say that there are none or more. */
  remark?: string;
}
