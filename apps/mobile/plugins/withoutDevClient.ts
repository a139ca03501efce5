import type { ExpoConfig } from 'expo/config';
import { createRunOncePlugin } from 'expo/config-plugins';

/**
 * Prebuild applies the plugin of expo-dev-client, with its local network permission, whenever any workspace installs
 * that package. This takes the plugin's one run. Remove it once prebuild checks the project's own dependencies.
 */
export function withoutDevClient(config: ExpoConfig): ExpoConfig {
  return createRunOncePlugin((unchangedConfig) => unchangedConfig, 'expo-dev-client')(config, undefined);
}
