import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SPACING } from '../../constants/layout';
import { Note } from '../analysis/Note';
import type { Explanation } from './explanation';

export function ExplanationCard({
  title,
  facts,
  caveats,
  isRobust,
}: Explanation & { isRobust: boolean }): ReactElement {
  return (
    <Card variant={isRobust ? 'tinted' : 'dashed'}>
      <AppText role="heading" variant="rowTitle">
        {title}
      </AppText>
      {facts.map((fact) => (
        <View key={fact} style={styles.fact}>
          <Icon name="checkmark-circle" size={18} />
          <AppText>{fact}</AppText>
        </View>
      ))}
      {caveats.map((caveat) => (
        <Note key={caveat} text={caveat} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ fact: { flexDirection: 'row', gap: SPACING.sm } });
