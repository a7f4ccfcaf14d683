import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { THEMES } from '../../constants/colors';
import { useDependencies } from '../../hooks/use-dependencies';
import { useReferenceDataQuery } from '../../hooks/use-reference-data';
import { ThemeContext } from '../../hooks/use-theme';

export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const nativeAppearance = useDependencies().appearance;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useReferenceDataQuery().data?.settings.appearance ?? 'system';
  const theme = THEMES[appearance === 'system' ? systemScheme : appearance];

  const navigationTheme = useMemo(() => {
    const baseTheme = theme.scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { background, surface, divider, primary } = theme.colors;
    return { ...baseTheme, colors: { ...baseTheme.colors, background, primary, card: surface, border: divider } };
  }, [theme]);

  useEffect(() => {
    nativeAppearance.setColorScheme(appearance);
  }, [nativeAppearance, appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </ThemeContext>
  );
}
