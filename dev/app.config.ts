import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';

const config: ExpoConfig = {
  name: 'Kareta Dev',
  slug: 'kareta-dev',
  scheme: 'kareta',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  web: { bundler: 'metro', output: 'single', favicon: '../assets/favicon.png' },
};

export default config;
