import { DEFAULT_RANGE_SELECTION, type RangeSelection } from '../services/range-service';
import { createUiStore } from './create-ui-store';

/** The date range of the analysis, which is also the report's initial range. */
export const useRangeStore = createUiStore<{ selection: RangeSelection }>({ selection: DEFAULT_RANGE_SELECTION });
