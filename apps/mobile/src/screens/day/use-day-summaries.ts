import type { DateRange } from '@catkin/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useDiaryQuery } from '../../hooks/use-diary-query';
import { loadDaySummaries, type DaySummaries } from '../../services/day-service';

export function useDaySummaries(range: DateRange): UseQueryResult<DaySummaries> {
  return useDiaryQuery(['daySummaries', range], (dependencies) => loadDaySummaries(dependencies, range));
}
