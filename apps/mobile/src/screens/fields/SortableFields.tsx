import type { SymptomField } from '@catkin/core';
import { useState, type ReactElement } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';
import { SPACING } from '../../constants/layout';
import { useDependencies } from '../../hooks/use-dependencies';
import { FieldRow } from './FieldRow';

interface SortableFieldsProps {
  fields: SymptomField[];
  /** Scrolls while a row is dragged to its edge. */
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  onMove: (fromIndex: number, toIndex: number) => Promise<boolean>;
  onOpenMenu: (field: SymptomField) => void;
}

export function SortableFields({ fields, scrollViewRef, onMove, onOpenMenu }: SortableFieldsProps): ReactElement {
  const { haptics } = useDependencies();
  // The grid keeps a dropped order itself, so it is remounted when that order could not be saved.
  const [failureCount, setFailureCount] = useState(0);

  const handleDragEnd = async ({ fromIndex, toIndex }: SortableGridDragEndParams<SymptomField>): Promise<void> => {
    if (fromIndex !== toIndex && !(await onMove(fromIndex, toIndex))) setFailureCount(failureCount + 1);
  };

  return (
    <Sortable.Grid
      key={failureCount}
      customHandle
      data={fields}
      rowGap={SPACING.sm}
      overDrag="vertical"
      activeItemScale={1.03}
      dragActivationDelay={0}
      scrollableRef={scrollViewRef}
      keyExtractor={getSortKey}
      renderItem={({ item }) => <FieldRow field={item} onOpenMenu={onOpenMenu} />}
      onOrderChange={() => haptics.playStep()}
      onDragEnd={handleDragEnd}
    />
  );
}

/** The grid indexes plain objects by key, and an imported id can be `__proto__`. */
function getSortKey({ id }: SymptomField): string {
  return `field-${id}`;
}
