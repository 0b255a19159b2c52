import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import release from '../app.config';

const { name, slug, version, scheme, userInterfaceStyle } = release;

// Native builds come from the repo root, so this root needs no plugins or permissions.
export default {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/favicon.png' },
} satisfies ExpoConfig;
