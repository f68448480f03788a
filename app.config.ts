import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Morse Code Learning',
  slug: 'morse-code-learning',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  web: { output: 'single' },
};

export default config;
