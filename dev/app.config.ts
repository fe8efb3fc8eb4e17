import type { ExpoConfig } from 'expo/config';
import cloneDeepWith from 'lodash/cloneDeepWith';
import mobileConfig from '../mobile/app.json';

/** Expo resolves asset paths against the project root, which is dev/ here. */
function rebaseAssetPath(value: unknown): string | undefined {
  return typeof value === 'string' ? value.replace(/^\.\//, '../mobile/') : undefined;
}

const rebasedConfig: ExpoConfig = cloneDeepWith(mobileConfig.expo, rebaseAssetPath);

const config: ExpoConfig = {
  ...rebasedConfig,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: rebasedConfig.icon },
};

export default config;
