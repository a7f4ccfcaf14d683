import { createUiStore } from './create-ui-store';

export const ANALYSIS_TABS = ['triggers', 'medication'] as const;
export const ANALYSIS_LEVELS = ['simple', 'detailed', 'scientific'] as const;

export interface AnalysisFilter {
  allergenId?: string;
  medicationId?: string;
}

export interface TableSort {
  /** A column's id, or `name` for the first column. */
  columnId: string;
  isAscending: boolean;
}

interface AnalysisState extends AnalysisFilter {
  tab: (typeof ANALYSIS_TABS)[number];
  level: (typeof ANALYSIS_LEVELS)[number];
  /** Without it, the table lists the strongest evidence first. */
  sort?: TableSort;
}

/** How the analysis is shown. Nothing here changes what is computed. */
export const useAnalysisStore = createUiStore<AnalysisState>({ tab: 'triggers', level: 'simple' });

/** The completed share of the running analysis. It is a store of its own so that only the progress bar renders. */
export const useAnalysisProgressStore = createUiStore({ fraction: 0 });
