import { ALLERGEN_CATEGORIES } from '@catkin/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { goBack } from '../../components/go-back';
import { useDependencies } from '../../hooks/use-dependencies';
import { useRouteParams } from '../../hooks/use-route-params';
import { useTextContext } from '../../hooks/use-text-context';
import { NotFoundScreen } from '../app/NotFoundScreen';
import { CustomAllergenForm } from './CustomAllergenForm';
import { getProfileHref } from './profile-href';

type RouteParams = {
  /** The custom allergen to edit. */
  id?: string;
  /** The id for a new allergen, from a calling form that selects it once it exists. */
  newId?: string;
  name?: string;
  category?: string;
};

export function CustomAllergenScreen(): ReactElement {
  const { id, newId, name, category } = useRouteParams<RouteParams>();
  const { catalog } = useTextContext();
  const { crypto } = useDependencies();
  const [allergenId] = useState(() => id ?? (newId && !catalog.findAllergen(newId) ? newId : crypto.createUuid()));
  const original = id === undefined ? undefined : catalog.findAllergen(id);

  function leaveForm(): void {
    if (id || newId) goBack();
    else router.replace(getProfileHref(allergenId, true));
  }

  if (id !== undefined && !original?.isCustom) return <NotFoundScreen />;
  return (
    <CustomAllergenForm
      allergenId={allergenId}
      original={original}
      initialName={name}
      initialCategory={ALLERGEN_CATEGORIES.find((candidate) => candidate === category)}
      onSaved={leaveForm}
    />
  );
}
