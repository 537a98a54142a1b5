import { Text } from 'react-native';
import { getDeviceDefaults } from './deviceDefaults';
import { createScriptedPush } from './push';

// A 4 by 3 pixel PNG.
const PICTURE_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAQAAAADCAIAAAA7ljmRAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAEElEQVQImWNwa9oCRww4OQBWZhHRqqxTqwAAAABJRU5ErkJggg==';

const HtmlSource = ({ html }) => <Text>{html}</Text>;

/** Returns an in-memory phone. It outlives an `App`, so mounting a second one simulates a restart. */
export function createTestDevice(overrides) {
  const connectivityListeners = new Set();

  const device = {
    ...getDeviceDefaults(),
    isConnected: true,
    keyValueStore: new Map(),
    files: new Map(),
    documentDirectory: 'file:///container-1/Documents',
    viewfinderUri: PICTURE_URI,
    libraryPictureCount: 1,
    openedApps: [],
    push: createScriptedPush(),
    HtmlView: HtmlSource,

    fileStore: {
      writeFile: (fileName, blob) => device.files.set(fileName, blob),
      readFile: fileName => device.files.get(fileName),
      deleteFile: fileName => device.files.delete(fileName),
      listFileNames: () => [...device.files.keys()],
      getFileUri: fileName => `${device.documentDirectory}/${fileName}`,
    },
    resizePicture: blob => blob,
    pickPictures: () => Array(device.libraryPictureCount).fill(PICTURE_URI),
    openExternalApp: name => device.openedApps.push(name),

    subscribeToConnectivity(listener) {
      connectivityListeners.add(listener);
      listener(device.isConnected);
      return () => connectivityListeners.delete(listener);
    },
    setConnected(isConnected) {
      device.isConnected = isConnected;
      connectivityListeners.forEach(listener => listener(isConnected));
    },
    ...overrides,
  };
  return device;
}
