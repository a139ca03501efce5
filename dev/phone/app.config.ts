import productionConfig from '@dog-walker/mobile/app.config.ts';
import type { ExpoConfig } from 'expo/config';

/** Its own identifiers let the development build be installed beside the released app. */
const config: ExpoConfig = {
  ...productionConfig,
  name: `${productionConfig.name} Dev`,
  ios: { ...productionConfig.ios, bundleIdentifier: `${productionConfig.ios?.bundleIdentifier}.dev` },
  android: { ...productionConfig.android, package: `${productionConfig.android?.package}.dev` },
};

export default config;
