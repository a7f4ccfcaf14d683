import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { RADIUS } from '../constants/layout';

interface DotsProps extends ViewProps {
  /** Read by screen readers in place of the dots. */
  label: string;
  dotCount: number;
  getDotStyle: (index: number) => StyleProp<ViewStyle>;
}

export function Dots({ label, dotCount, getDotStyle, style, ...viewProps }: DotsProps): ReactElement {
  return (
    <View {...viewProps} accessible role="img" aria-label={label} style={[styles.row, style]}>
      {Array.from({ length: dotCount }, (_, index) => (
        <View key={index} style={[styles.dot, getDotStyle(index)]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  dot: { borderRadius: RADIUS.full },
});
