import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';

interface ChartCardProps {
  title: string;
  subtitle: string;
  footnote?: string;
  children: ReactNode;
}

export function ChartCard({ title, subtitle, footnote, children }: ChartCardProps): ReactElement {
  return (
    <Card>
      <View>
        <AppText role="heading" variant="rowTitle">
          {title}
        </AppText>
        <AppText variant="detail" color="onSurfaceVariant">
          {subtitle}
        </AppText>
      </View>
      {children}
      {footnote !== undefined && (
        <AppText variant="detail" color="onSurfaceVariant">
          {footnote}
        </AppText>
      )}
    </Card>
  );
}
