import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TAB_BAR_PROPS } from '../../components/tab-bar-props';
import { Touchable } from '../../components/Touchable';
import { SIZE, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/use-theme';
import { ANALYSIS_TABS, useAnalysisStore } from '../../store/analysis-store';

export function AnalysisTabs(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const selectedTab = useAnalysisStore((state) => state.tab);
  return (
    <View {...TAB_BAR_PROPS} style={styles.tabs}>
      {ANALYSIS_TABS.map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === selectedTab}
          // The two tables have different columns, so a sort order does not carry over.
          onPress={() => useAnalysisStore.setState({ tab, sort: undefined })}
          style={[styles.tab, tab === selectedTab && styles.selected]}
        >
          <AppText variant="rowTitle" color={tab === selectedTab ? 'primary' : 'onSurfaceVariant'} isCompact>
            {t(`analysis.tabs.${tab}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tabs: { flexDirection: 'row', gap: SPACING.xl, borderBottomWidth: 1, borderColor: colors.divider },
  tab: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: SIZE.touchTarget,
    marginBottom: -1,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.primary },
}));
