import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/ListCard';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { useIsNarrowWindow } from './use-is-narrow-window';

/** The allergen or medication that a search has chosen. A press returns to the search. */
export function SelectedItem({ icon, ...rowProps }: ListRowProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  return (
    <ListCard>
      <ListRow
        {...rowProps}
        icon={isNarrow ? undefined : icon}
        trailing={
          <AppText variant="detail" weight="semibold" color="primary" isCompact>
            {t('forms.change')}
          </AppText>
        }
      />
    </ListCard>
  );
}
