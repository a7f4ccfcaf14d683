import { useState, type ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { OptionSheet } from '../../components/overlay/OptionSheet';

interface FilterChipProps {
  title: string;
  /** The label of the option that removes the filter. */
  allLabel: string;
  /** The chip's label without a filter. It is shorter than `allLabel` where that would not fit a small phone. */
  placeholder: string;
  ids: string[];
  selectedId?: string;
  getName: (id: string) => string;
  onChange: (id?: string) => void;
}

export function FilterChip({
  title,
  allLabel,
  placeholder,
  ids,
  selectedId,
  getName,
  onChange,
}: FilterChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const options = ids
    .map((id) => ({ value: id, label: getName(id) }))
    .sort((left, right) => left.label.localeCompare(right.label));
  // The name of a deleted item is empty.
  const selectedName = selectedId === undefined ? '' : getName(selectedId);
  return (
    <>
      <Chip
        label={selectedName || placeholder}
        accessibilityHint={title}
        trailingIcon="chevron-down"
        isSelected={selectedName !== ''}
        disabled={ids.length === 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<string | undefined>
          title={title}
          options={[{ value: undefined, label: allLabel }, ...options]}
          value={selectedId}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
