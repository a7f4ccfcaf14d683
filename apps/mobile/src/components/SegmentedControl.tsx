import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACING } from '../constants/layout';
import { createThemedStyles } from '../hooks/use-theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, index > 0 && styles.divided, isSelected && styles.selected]}
          >
            <AppText
              variant="detail"
              weight="semibold"
              color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
              isCentered
              isCompact
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  control: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.xs,
  },
  divided: { borderLeftWidth: 1, borderColor: colors.divider },
  selected: { backgroundColor: colors.primary },
}));
