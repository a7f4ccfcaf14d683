import type { TimelineItem } from '@catkin/core';
import type { Catalog } from '../../services/catalog';
import type { IconName } from '../Icon';
import { CATEGORY_ICONS, RECORD_ICONS } from '../icon-names';

/** An exposure takes the icon of its allergen's category. */
export function getItemIcon(catalog: Catalog, { type, record }: TimelineItem): IconName {
  const allergen = type === 'exposures' ? catalog.findAllergen(record.allergenId) : undefined;
  return allergen ? CATEGORY_ICONS[allergen.category] : RECORD_ICONS[type];
}
