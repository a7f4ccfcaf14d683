import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { SPACING } from '../../constants/layout';

interface AllergenListHeaderProps {
  rowCount: number;
  isMineOnly: boolean;
  onToggleMineOnly: (isMineOnly: boolean) => void;
}

export function AllergenListHeader({ rowCount, isMineOnly, onToggleMineOnly }: AllergenListHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <ListCard>
        <SwitchRow title={t('allergens.list.mine')} isOn={isMineOnly} onToggle={onToggleMineOnly} />
      </ListCard>
      {rowCount > 0 && <Section title={t('allergens.list.count', { count: rowCount })} />}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.lg, paddingBottom: SPACING.md } });
