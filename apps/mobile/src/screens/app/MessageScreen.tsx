import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';

/** A screen with one card in its centre. */
export function MessageScreen({ children }: { children: ReactNode }): ReactElement {
  return (
    <Screen>
      <View style={styles.content}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
