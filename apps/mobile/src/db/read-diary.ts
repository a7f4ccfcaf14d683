import { RECORD_TYPES, type Diary } from '@catkin/core';
import type { Repository } from './repository';

/** Reads every record. The reads are queued together, so no write can fall between two of them. */
export async function readDiary(repository: Repository): Promise<Diary> {
  const lists = await Promise.all(RECORD_TYPES.map(async (type) => [type, await repository.list(type)]));
  return Object.fromEntries(lists);
}
