import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { FONT_FAMILY } from '../../constants/typography';
import { createThemedStyles } from '../../hooks/use-theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet } from '../overlay/Sheet';
import { SelectButton } from './SelectButton';

interface PickerFieldProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  formatOption: (option: Value) => string;
  onChange: (value: Value) => void;
}

/** The native picker is an inline wheel on iOS and a field that opens a dialog on Android. Both look like a field. */
export function PickerField<Value extends string>(props: PickerFieldProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="onSurfaceVariant">
        {props.label}
      </AppText>
      {Platform.OS === 'ios' ? <WheelPicker {...props} /> : <DialogPicker {...props} />}
    </View>
  );
}

function WheelPicker<Value extends string>(props: PickerFieldProps<Value>): ReactElement {
  const { label, options, value, formatOption, onChange } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <SelectButton label={label} valueText={formatOption(value)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          hasWheel
          title={label}
          onClose={closeSheet}
          footer={<Button label={t('common.actions.done')} onPress={closeSheet} />}
        >
          <Picker accessibilityLabel={label} selectedValue={value} onValueChange={onChange} itemStyle={styles.item}>
            {options.map((option) => (
              <Picker.Item key={option} value={option} label={formatOption(option)} />
            ))}
          </Picker>
        </Sheet>
      )}
    </>
  );
}

function DialogPicker<Value extends string>(props: PickerFieldProps<Value>): ReactElement {
  const { label, options, value, formatOption, onChange } = props;
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Picker
        mode="dialog"
        prompt={label}
        accessibilityLabel={label}
        selectedValue={value}
        onValueChange={onChange}
        style={[StyleSheet.absoluteFill, styles.picker]}
      >
        {options.map((option) => (
          <Picker.Item key={option} value={option} label={formatOption(option)} />
        ))}
      </Picker>
      <View aria-hidden style={styles.cover}>
        <SelectButton label={label} valueText={formatOption(value)} tabIndex={-1} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  item: { fontFamily: FONT_FAMILY.regular, color: colors.onSurface },
  frame: { overflow: 'hidden', borderRadius: RADIUS.control },
  picker: { width: '100%', height: '100%', borderWidth: 0, color: colors.onSurface, backgroundColor: colors.surface },
  // The picker takes neither the app's font nor its icon. The drawn field covers it, and lets touches through.
  cover: { pointerEvents: 'none' },
}));
