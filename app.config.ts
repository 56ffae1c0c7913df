import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Grip Strength',
  slug: 'grip-strength',
  scheme: 'gripstrength',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', bundler: 'metro' },
  plugins: ['expo-router'],
  experiments: { typedRoutes: true },
};

export default config;
