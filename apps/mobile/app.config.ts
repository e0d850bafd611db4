import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Intercity',
  slug: 'intercity',
  scheme: 'intercity',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  web: { output: 'single' },
  experiments: { baseUrl: '/app', typedRoutes: true },
  plugins: [['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }]],
};

export default config;
