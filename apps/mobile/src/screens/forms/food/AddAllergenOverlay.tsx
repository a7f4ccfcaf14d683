import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Overlay } from '../../../components/overlay/Overlay';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { AllergenSearch } from '../AllergenSearch';

const COMMON_ALLERGEN_IDS = ['milk', 'lactose', 'egg', 'wheat', 'gluten', 'peanut', 'soy', 'fish'];

interface AddAllergenOverlayProps {
  recentIds: string[];
  onSelect: (allergenId: string) => void;
  onClose: () => void;
}

/** Fills the screen, because a sheet would leave no room for results above the keyboard. */
export function AddAllergenOverlay({ recentIds, onSelect, onClose }: AddAllergenOverlayProps): ReactElement {
  const { t } = useTranslation();
  const title = t('forms.food.addAllergen');
  return (
    <Overlay label={title} onClose={onClose}>
      <Screen header={<ScreenHeader navigation="back" title={title} onNavigate={onClose} />}>
        <AllergenSearch
          title={t('forms.food.allergens')}
          suggestedCategory="food"
          recentIds={recentIds}
          commonIds={COMMON_ALLERGEN_IDS}
          onSelect={onSelect}
        />
      </Screen>
    </Overlay>
  );
}
