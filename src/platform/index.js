import { SafeAreaProvider } from 'react-native-safe-area-context';
import CameraView from './CameraView';
import { loadConfig } from './config';
import HtmlView from './HtmlView';
import { locale } from './locale';
import { location } from './location';
import { maps } from './maps';
import { network } from './network';
import { permissions } from './permissions';
import { photoFiles } from './photoFiles';
import { photoLibrary } from './photoLibrary';
import { createPushGateway } from './pushGateway';
import ScannerView from './ScannerView';
import { splash } from './splash';
import { storage } from './storage';
import { tokenStorage } from './tokenStorage';

export { registerPushHandlers } from './pushGateway';

/** Returns the device capabilities that `App` takes as its `platform` prop. */
export function createNativePlatform() {
  const config = loadConfig();

  return {
    config,
    storage,
    tokenStorage,
    network,
    permissions,
    locale,
    location,
    photoFiles,
    photoLibrary,
    camera: { CameraView, ScannerView },
    maps,
    HtmlView,
    SafeAreaProvider,
    splash,
    pushGateway: createPushGateway(config.apiUrl),
  };
}
