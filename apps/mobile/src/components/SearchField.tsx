import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/layout';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(fieldProps: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      isLabelHidden
      placeholder={fieldProps.label}
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search-outline" size={18} color="onSurfaceVariant" />}
      trailing={
        fieldProps.value !== '' && (
          <IconButton
            isPlain
            icon="close-circle"
            label={t('common.actions.clearSearch')}
            onPress={() => fieldProps.onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -SPACING.md } });
