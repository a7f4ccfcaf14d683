import { RADIUS, SIZE, SPACING } from '@catkin/mobile/src/constants/layout';
import { FONT_FAMILY, TEXT_STYLES } from '@catkin/mobile/src/constants/typography';
import { useTheme } from '@catkin/mobile/src/hooks/use-theme';
import type { TimePickerProps } from '@catkin/mobile/src/services/dependencies';
import type { ReactElement } from 'react';

export function BrowserTimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <input
      type="time"
      aria-label={label}
      value={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        height: SIZE.button,
        padding: `0 ${SPACING.lg}px`,
        border: `1px solid ${colors.outline}`,
        borderRadius: RADIUS.control,
        background: colors.surface,
        color: colors.onSurface,
        colorScheme: scheme,
        fontFamily: FONT_FAMILY.regular,
        fontSize: TEXT_STYLES.large.fontSize,
      }}
    />
  );
}
