import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** The adapters' own state. A separate database keeps it out of `storage.getAllKeys()`. */
export const internalStorage = createAsyncStorage('platform');
