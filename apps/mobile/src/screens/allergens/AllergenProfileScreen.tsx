import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AllergenProfile } from '../../components/allergen/AllergenProfile';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { goBack } from '../../components/go-back';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDiaryWrite } from '../../hooks/use-diary-write';
import { useRouteParams } from '../../hooks/use-route-params';
import { useTextContext } from '../../hooks/use-text-context';
import { deleteCustomAllergen } from '../../services/allergen-service';
import { hideToast, showToast } from '../../store/toast-store';
import { NotFoundScreen } from '../app/NotFoundScreen';
import { getFormHref } from '../forms/form-href';
import { AddAllergenFlow } from './AddAllergenFlow';
import { CustomAllergenActions } from './CustomAllergenActions';
import { DeleteAllergenDialog } from './DeleteAllergenDialog';
import { MyAllergenButton } from './MyAllergenButton';
import { getProfileHref } from './profile-href';
import { ProfileTitle } from './ProfileTitle';

export function AllergenProfileScreen(): ReactElement {
  const { id = '', add } = useRouteParams<{ id: string; add?: string }>();
  const { t, catalog } = useTextContext();
  const runWrite = useDiaryWrite();
  const [overlay, setOverlay] = useState<'add' | 'delete' | undefined>(add ? 'add' : undefined);
  const allergen = catalog.findAllergen(id);
  const closeOverlay = (): void => setOverlay(undefined);

  function openOverlay(name: 'add' | 'delete'): void {
    // On a small screen, a toast would cover the dialog's buttons.
    hideToast();
    setOverlay(name);
  }

  async function deleteAllergen(): Promise<void> {
    if (!(await runWrite((dependencies) => deleteCustomAllergen(dependencies, id)))) return;
    showToast({ message: t('allergens.delete.done') });
    goBack();
  }

  // After a deletion, the screen stays blank while it slides out.
  if (!allergen) return overlay === 'delete' ? <Screen>{null}</Screen> : <NotFoundScreen />;

  const header = (
    <ScreenHeader navigation="back">
      <Chip
        icon="add"
        label={t('allergens.profile.logExposure')}
        onPress={() => router.push(getFormHref('exposures', { allergenId: id }))}
      />
    </ScreenHeader>
  );

  return (
    <Screen header={header} footer={<MyAllergenButton allergenId={id} onAdd={() => openOverlay('add')} />}>
      <ProfileTitle allergen={allergen} />
      <AllergenProfile allergen={allergen} onSelectAllergen={(partner) => router.push(getProfileHref(partner.id))} />
      {allergen.isCustom && <CustomAllergenActions allergenId={id} onDelete={() => openOverlay('delete')} />}
      <AppText variant="detail" color="onSurfaceVariant">
        {t('allergens.profile.notice')}
      </AppText>
      {overlay === 'add' && <AddAllergenFlow allergen={allergen} onClose={closeOverlay} />}
      {overlay === 'delete' && (
        <DeleteAllergenDialog allergenId={id} onConfirm={deleteAllergen} onCancel={closeOverlay} />
      )}
    </Screen>
  );
}
