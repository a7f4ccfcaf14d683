import { HOUR_FIELDS, LIMITS, type HourField, type HoursErrors } from '@catkin/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FieldError } from '../../components/FieldError';
import { TextField } from '../../components/TextField';
import { SPACING } from '../../constants/layout';

/** Fits the longest label at the default text size. Larger text wraps the fields onto further lines. */
const MIN_FIELD_WIDTH = 76;

interface HoursFieldsProps {
  texts: Record<HourField, string>;
  errors: HoursErrors;
  onChange: (texts: Record<HourField, string>) => void;
}

/** The errors stand below the row, since one column is too narrow for a sentence. */
export function HoursFields({ texts, errors, onChange }: HoursFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();

  function describeError(field: HourField): string | undefined {
    const error = errors[field];
    if (!error) return undefined;
    const message = t(`allergens.form.errors.${error}`, { maxHours: LIMITS.profileHours });
    return t('allergens.form.fieldError', { label: t(`allergens.profile.${field}`), message });
  }

  return (
    <>
      <View style={styles.row}>
        {HOUR_FIELDS.map((field) => (
          <View key={field} style={{ flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * fontScale }}>
            <TextField
              label={t(`allergens.profile.${field}`)}
              inputMode="decimal"
              selectTextOnFocus
              value={texts[field]}
              onChangeText={(text) => onChange({ ...texts, [field]: text })}
            />
          </View>
        ))}
      </View>
      {HOUR_FIELDS.map((field) => (
        <FieldError key={field} message={describeError(field)} />
      ))}
    </>
  );
}

// A wider column gap would leave each input under 44 pt on a 320 pt screen.
const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: SPACING.sm } });
