import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../constants/layout';
import { createThemedStyles } from '../hooks/use-theme';

/** `fraction` runs from 0 to 1. `label` is read by screen readers. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    height: 8,
    overflow: 'hidden',
    borderRadius: RADIUS.full,
    backgroundColor: colors.divider,
  },
  fill: { height: '100%', borderRadius: RADIUS.full, backgroundColor: colors.primary },
}));
