import type { SymptomField } from '@catkin/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { SIZE, SPACING } from '../../constants/layout';

interface FieldRowProps {
  field: SymptomField;
  onOpenMenu: (field: SymptomField) => void;
}

/** The row of an active field has a drag handle, and must be inside `SortableFields`. */
export function FieldRow({ field, onOpenMenu }: FieldRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.row}>
      {field.archived ? (
        <View style={styles.leading}>
          <Icon name="archive-outline" color="onSurfaceVariant" />
        </View>
      ) : (
        <Sortable.Handle>
          <View style={styles.leading}>
            <Icon name="reorder-two-outline" size={24} color="onSurfaceVariant" />
          </View>
        </Sortable.Handle>
      )}
      <Touchable accessibilityHint={t('fields.options')} onPress={() => onOpenMenu(field)} style={styles.button}>
        <AppText variant="rowTitle" color={field.archived ? 'onSurfaceVariant' : 'onSurface'} style={styles.name}>
          {field.name}
        </AppText>
        <Icon name="ellipsis-vertical" size={18} color="onSurfaceVariant" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  leading: { alignItems: 'center', justifyContent: 'center', width: SIZE.addButton, height: SIZE.addButton },
  button: {
    flex: 1,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.addButton,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  name: { flex: 1, minWidth: 0 },
});
