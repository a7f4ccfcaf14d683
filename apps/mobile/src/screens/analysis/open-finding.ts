import type { TriggerPair } from '@catkin/core';
import { router } from 'expo-router';

/** expo-router decodes a parameter more than once, which would change an imported id that contains `%20`. */
export function escapeRouteId(id: string): string {
  return id.replaceAll('~', '~0').replaceAll('%', '~1');
}

export function openFinding({ allergenId, fieldId }: TriggerPair): void {
  router.push({
    pathname: '/finding',
    params: { allergenId: escapeRouteId(allergenId), fieldId: escapeRouteId(fieldId) },
  });
}
