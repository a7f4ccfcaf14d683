import type { RecordOf } from '@catkin/core';
import { useDiaryQuery } from '../../hooks/use-diary-query';
import { listRecentRecords, type RepeatableType } from '../../services/forms/form-records';

/** Recent items are shortcuts only, so a form works with none while they load or when they cannot be read. */
export function useRecentRecords<Type extends RepeatableType>(type: Type): RecordOf<Type>[] {
  return useDiaryQuery(['recentRecords', type], (dependencies) => listRecentRecords(dependencies, type)).data ?? [];
}
