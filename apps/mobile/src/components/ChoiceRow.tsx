import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface ChoiceRowProps extends ListRowProps {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
}

const INDICATOR_ICONS = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

export function ChoiceRow({ isChecked, ...rowProps }: ChoiceRowProps): ReactElement {
  const icon = INDICATOR_ICONS[rowProps.role][isChecked ? 'checked' : 'unchecked'];
  return (
    <ListRow
      {...rowProps}
      aria-checked={isChecked}
      trailing={<Icon name={icon} size={24} color={isChecked ? 'primary' : 'outline'} />}
    />
  );
}
