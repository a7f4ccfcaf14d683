import { useState, type ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/overlay/OptionSheet';

interface OptionRowProps<Value> {
  icon: IconName;
  title: string;
  options: { value: Value; label: string }[];
  value: Value;
  onSelect: (value: Value) => void;
}

/** A row that shows the selected option and opens a sheet to change it. */
export function OptionRow<Value>({ icon, ...sheetProps }: OptionRowProps<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { title, options, value } = sheetProps;
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <ListRow icon={icon} title={title} detail={selectedOption?.label} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <OptionSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
