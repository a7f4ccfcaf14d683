import { createContext, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useRequiredContext } from '../../hooks/use-required-context';
import type { FormFieldName } from '../../services/forms/form-errors';

/** The vertical offset of each field in the form's scroll view. */
export const FieldOffsetsContext = createContext<Map<FormFieldName, number> | undefined>(undefined);

/** Wraps a field so that its error can be scrolled into view. It must not be nested in another view. */
export function FormField({ name, children }: Pick<ViewProps, 'children'> & { name: FormFieldName }): ReactElement {
  const fieldOffsets = useRequiredContext(FieldOffsetsContext, 'FieldOffsetsContext');
  return (
    <View onLayout={({ nativeEvent }) => fieldOffsets.set(name, nativeEvent.layout.y)} style={styles.field}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
