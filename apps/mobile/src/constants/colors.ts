import type { RatingBand } from '@catkin/core';

export type ColorScheme = 'light' | 'dark';

export interface RatingColors {
  track: string;
  container: string;
  text: string;
}

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorName, string>;
  ratingColors: Record<RatingBand, RatingColors>;
}

const LIGHT_COLORS = {
  background: '#FDFBF9',
  surface: '#FFFFFF',
  primary: '#4C7566',
  onPrimary: '#FFFFFF',
  primaryContainer: '#EAF2EA',
  primaryOutline: '#B8CFC4',
  onSurface: '#2C3531',
  onSurfaceVariant: '#61716B',
  divider: '#E4E9E4',
  outline: '#83958C',
  error: '#C71111',
  onError: '#FFFFFF',
  errorContainer: '#FED7D7',
  inverseSurface: '#2C3531',
  onInverseSurface: '#F4F7F5',
  inversePrimary: '#B8CFC4',
  scrim: 'rgba(0, 0, 0, 0.42)',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: LIGHT_COLORS,
    ratingColors: {
      low: { track: '#0FA976', container: '#D1FAE5', text: '#0B7D57' },
      medium: { track: '#CE8508', container: '#FEF3C7', text: '#9B6306' },
      high: { track: '#EF4444', container: '#FED7D7', text: '#C71111' },
    },
  },
  dark: {
    scheme: 'dark',
    colors: {
      background: '#0F1613',
      surface: '#161D1A',
      primary: '#7BAF9A',
      onPrimary: '#0F1613',
      primaryContainer: '#1A2E28',
      primaryOutline: '#5B8C7A',
      onSurface: '#F4F7F5',
      onSurfaceVariant: '#A8B5AF',
      divider: '#2C3A35',
      outline: '#6B7C75',
      error: '#F87171',
      onError: '#0F1613',
      errorContainer: '#450A0A',
      inverseSurface: '#E4E9E4',
      onInverseSurface: '#161D1A',
      inversePrimary: '#35584B',
      scrim: 'rgba(0, 0, 0, 0.42)',
    },
    ratingColors: {
      low: { track: '#34D399', container: '#064E3B', text: '#34D399' },
      medium: { track: '#FBBF24', container: '#451A03', text: '#FBBF24' },
      high: { track: '#F87171', container: '#450A0A', text: '#F87171' },
    },
  },
};
