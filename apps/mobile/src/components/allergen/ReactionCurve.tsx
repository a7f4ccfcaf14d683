import type { ReactionHours } from '@catkin/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../hooks/use-theme';
import { getCurveGeometry } from './reaction-curve-geometry';

const HEIGHT = 72;

/** A schematic that is hidden from screen readers; `ReactionFigures` gives its values. */
export function ReactionCurve({ hours }: { hours: ReactionHours }): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { path, peakX, peakY } = getCurveGeometry(hours, width, HEIGHT);
  return (
    <View aria-hidden onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.frame}>
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Path d={path} fill={colors.primaryContainer} stroke={colors.primary} strokeWidth={2} strokeLinecap="round" />
          <Circle cx={peakX} cy={peakY} r={5} fill={colors.primary} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: HEIGHT } });
