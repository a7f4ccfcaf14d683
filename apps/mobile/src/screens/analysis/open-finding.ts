import type { TriggerPair } from '@catkin/core';
import { router } from 'expo-router';
import { createHref } from '../../hooks/use-route-params';

export function openFinding({ allergenId, fieldId }: TriggerPair): void {
  router.push(createHref('/finding', { allergenId, fieldId }));
}
