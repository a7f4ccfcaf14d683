import type { SymptomField } from '@catkin/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { SPACING } from '../../constants/layout';
import { FieldMenu } from './FieldMenu';
import { FieldNameDialog } from './FieldNameDialog';
import { FieldRow } from './FieldRow';
import { SortableFields } from './SortableFields';
import { useFieldActions } from './use-field-actions';

export function FieldsScreen(): ReactElement {
  const { t } = useTranslation();
  const actions = useFieldActions();
  const { activeFields, archivedFields } = actions;
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const [isAdding, setIsAdding] = useState(false);
  const [menuField, setMenuField] = useState<SymptomField>();

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader navigation="back" title={t('fields.title')} />}
      footer={<Button icon="add" label={t('fields.add')} onPress={() => setIsAdding(true)} />}
    >
      <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        {activeFields.length === 0 ? (
          <EmptyState icon="pulse-outline" title={t('fields.empty.title')} message={t('fields.empty.message')} />
        ) : (
          <>
            <AppText color="onSurfaceVariant">{t('fields.hint')}</AppText>
            <SortableFields
              fields={activeFields}
              scrollViewRef={scrollViewRef}
              onMove={actions.moveField}
              onOpenMenu={setMenuField}
            />
          </>
        )}
        {archivedFields.length > 0 && (
          <Section title={t('fields.archived')}>
            <AppText variant="detail" color="onSurfaceVariant">
              {t('fields.archivedHint')}
            </AppText>
            {archivedFields.map((field) => (
              <FieldRow key={field.id} field={field} onOpenMenu={setMenuField} />
            ))}
          </Section>
        )}
      </Animated.ScrollView>
      {isAdding && <FieldNameDialog onClose={() => setIsAdding(false)} />}
      {menuField && <FieldMenu field={menuField} actions={actions} onClose={() => setMenuField(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
});
