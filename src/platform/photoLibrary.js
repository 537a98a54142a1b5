import { launchImageLibrary } from 'react-native-image-picker';

/** Resolves the temporary URIs of at most maxCount photos, or [] when the user cancels. */
async function pickPhotos(maxCount) {
  // A selectionLimit of 0 means unlimited.
  if (maxCount <= 0) {
    return [];
  }

  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: maxCount,
    assetRepresentationMode: 'compatible',
  });
  if (errorCode) {
    throw new Error(`launchImageLibrary failed with errorCode "${errorCode}"`, {
      cause: errorMessage,
    });
  }
  // Android's fallback document picker ignores selectionLimit.
  return assets.slice(0, maxCount).map(asset => asset.uri);
}

export const photoLibrary = { pickPhotos };
