import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { TAB_BAR_PROPS } from '../../components/tab-bar-props';
import { Touchable } from '../../components/Touchable';
import { SIZE } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/use-theme';

export const TABS = [
  { routeName: 'index', labelKey: 'today', icon: 'today' },
  { routeName: 'analysis', labelKey: 'analysis', icon: 'stats-chart' },
  { routeName: 'allergens', labelKey: 'allergens', icon: 'leaf' },
  { routeName: 'settings', labelKey: 'settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const selectTab = (index: number): void => {
    const { key, name } = state.routes[index];
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  };

  return (
    <View {...TAB_BAR_PROPS} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, labelKey, icon }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(index)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <AppText
              variant="caption"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              isCompact
            >
              {t(`common.tabs.${labelKey}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, height: SIZE.tabBar },
}));
