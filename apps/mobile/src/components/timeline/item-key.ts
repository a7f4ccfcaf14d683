import type { TimelineItem } from '@catkin/core';

/** An id from a backup is only unique within its record type. */
export function getItemKey({ type, record }: TimelineItem): string {
  return `${type}:${record.id}`;
}
