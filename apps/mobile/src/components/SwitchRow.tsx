import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../constants/layout';
import { createThemedStyles } from '../hooks/use-theme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends ListRowProps {
  isOn: boolean;
  onToggle: (isOn: boolean) => void;
}

/** The whole row is the switch, so it is one touch target and one screen-reader element. */
export function SwitchRow({ isOn, onToggle, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onToggle(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: 48, padding: 3, borderRadius: RADIUS.full, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.full, backgroundColor: colors.onPrimary },
}));
