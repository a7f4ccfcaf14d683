import type { AllergenCategory, TimedRecordType } from '@catkin/core';
import type { IconName } from './Icon';

export const RECORD_ICONS: Record<TimedRecordType, IconName> = {
  entries: 'pulse-outline',
  exposures: 'leaf-outline',
  foods: 'restaurant-outline',
  intakes: 'medkit-outline',
};

export const CATEGORY_ICONS: Record<AllergenCategory, IconName> = {
  food: 'nutrition-outline',
  pollen: 'leaf-outline',
  animal: 'paw-outline',
  mite: 'bed-outline',
  mould: 'water-outline',
  venom: 'bug-outline',
  chemical: 'flask-outline',
  medication: 'bandage-outline',
  other: 'shapes-outline',
};
