import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import { internalStorage } from './internalStorage';

const SERVICE = 'app.inrush.field.tokens';
const INSTALLATION_MARKER_KEY = 'installationMarker';

async function clearTokens() {
  await resetGenericPassword({ service: SERVICE });
}

async function loadTokens() {
  // iOS keeps keychain items after an uninstall, but deletes the marker.
  if (!(await internalStorage.getItem(INSTALLATION_MARKER_KEY))) {
    await clearTokens();
    return null;
  }
  const credentials = await getGenericPassword({ service: SERVICE });
  return credentials ? JSON.parse(credentials.password) : null;
}

async function saveTokens(tokens) {
  const result = await setGenericPassword('tokens', JSON.stringify(tokens), {
    service: SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`setGenericPassword failed for service "${SERVICE}"`);
  }
  await internalStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
}

export const tokenStorage = { loadTokens, saveTokens, clearTokens };
