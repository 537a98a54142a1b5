import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { importPhoto } from '../store/photos';
import { showErrorToast } from '../utils/toasts';
import { useCameraAccess } from './useCameraAccess';
import { usePlatform } from './usePlatform';

function showImportError() {
  showErrorToast({ code: 'photo_import_failed' });
}

/** Gets photos from the camera or the library, and calls `onAdd({ id, takenAt })` as each is stored. */
export function usePhotoSources(onAdd) {
  const dispatch = useDispatch();
  const { photoLibrary } = usePlatform();
  const camera = useCameraAccess();
  const [pendingCount, setPendingCount] = useState(0);

  const importPhotos = async uris => {
    setPendingCount(count => count + uris.length);
    // One at a time: decoding several camera-size pictures at once can exhaust memory.
    for (const uri of uris) {
      await dispatch(importPhoto(uri)).then(onAdd, showImportError);
      setPendingCount(count => count - 1);
    }
  };

  return {
    camera,
    pendingCount,
    pickFromLibrary: maxCount =>
      photoLibrary.pickPhotos(maxCount).then(importPhotos, showImportError),
    acceptCapture: uri => {
      camera.closeCamera();
      return importPhotos([uri]);
    },
  };
}
