import type { RangeSelection } from '../services/range-service';
import type { TextContext } from './record-text';

export function formatRangeSelection({ t, formatter }: TextContext, selection: RangeSelection): string {
  switch (selection.kind) {
    case 'trailing':
      return t('common.range.lastDays', { dayCount: selection.dayCount });
    case 'all':
      return t('common.range.all');
    case 'custom':
      return formatter.formatDateRange(selection);
  }
}
