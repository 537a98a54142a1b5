import Config from 'react-native-config';

import { version } from '../../package.json';

/** Reads the build configuration. Throws when API_URL is missing, or is not HTTPS in a release build. */
export function loadConfig() {
  const apiUrl = Config.API_URL ?? '';
  const schemes = __DEV__ ? ['https://', 'http://'] : ['https://'];

  if (!schemes.some(scheme => apiUrl.startsWith(scheme))) {
    throw new Error(
      `API_URL must start with ${schemes.join(' or ')}, received "${apiUrl}"`,
    );
  }
  return { apiUrl: apiUrl.replace(/\/+$/, ''), appVersion: version };
}
