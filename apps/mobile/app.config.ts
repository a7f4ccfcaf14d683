import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Catkin',
  slug: 'catkin',
  scheme: 'catkin',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  plugins: [['expo-router', { sitemap: false }]],
};

export default config;
