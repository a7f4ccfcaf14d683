import type { ReactElement, Ref } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../constants/colors';
import { FONT_FAMILY, MAX_FONT_SCALE, TEXT_STYLES, type FontWeight, type TextVariant } from '../constants/typography';
import { useTheme } from '../hooks/use-theme';

export interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  isCentered?: boolean;
  /** Limits scaling for text that must fit a fixed grid. */
  isCompact?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  weight,
  isCentered,
  isCompact,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={isCompact || variant === 'title' ? MAX_FONT_SCALE.compact : MAX_FONT_SCALE.default}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], flexShrink: 1 },
        weight && { fontFamily: FONT_FAMILY[weight] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
