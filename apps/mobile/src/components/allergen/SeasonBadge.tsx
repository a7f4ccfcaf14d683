import type { SeasonStatus } from '@catkin/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../Badge';

export function SeasonBadge({ status }: { status: SeasonStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`allergens.season.${status}`)} band={status === 'inSeason' ? 'medium' : undefined} />;
}
