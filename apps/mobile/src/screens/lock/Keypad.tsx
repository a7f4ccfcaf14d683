import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/use-theme';
import { useIsShortWindow } from './use-is-short-window';

export interface KeypadAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export interface KeypadProps {
  isDisabled?: boolean;
  /** The key to the left of 0. */
  extraAction?: KeypadAction;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

const DIGIT_ROWS = ['123', '456', '789'];

export function Keypad({ isDisabled, extraAction, onDigit, onDelete }: KeypadProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const keyStyle = [styles.key, isShortWindow && styles.compactKey];

  const renderDigit = (digit: string): ReactElement => (
    <Touchable key={digit} disabled={isDisabled} onPress={() => onDigit(digit)} style={[keyStyle, styles.digitKey]}>
      <AppText variant="title" weight="medium">
        {digit}
      </AppText>
    </Touchable>
  );
  const renderAction = ({ icon, label, onPress }: KeypadAction): ReactElement => (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={keyStyle}>
      <Icon name={icon} size={28} />
    </Touchable>
  );

  return (
    <View style={{ gap: isShortWindow ? SPACING.sm : SPACING.lg }}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        {extraAction ? renderAction(extraAction) : <View style={keyStyle} />}
        {renderDigit('0')}
        {renderAction({ icon: 'backspace-outline', label: t('lock.deleteDigit'), onPress: onDelete })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xl },
  key: { width: 76, height: 76, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  compactKey: { width: 56, height: 56 },
  digitKey: { backgroundColor: colors.primaryContainer },
}));
