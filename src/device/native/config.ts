import { Platform } from 'react-native';
import Config from 'react-native-config';

import { version } from '../../../app.json';
import type { BuildConfig } from '../system';

export function createBuildConfig(): BuildConfig {
  const apiUrl = Config.API_URL ?? '';
  if (!/^https?:\/\/[^/]/.test(apiUrl)) {
    throw new Error(
      `API_URL must be an http or https origin, got '${apiUrl}'. Set it in .env and rebuild the app.`,
    );
  }
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    appVersion: version,
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    signInRedirectUri: 'watchpost://auth',
  };
}

export function hasMapsApiKey(): boolean {
  return Boolean(Config.GOOGLE_MAPS_API_KEY);
}
