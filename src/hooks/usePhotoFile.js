import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectSyncRequestCount } from '../store/connection';
import {
  downloadPhoto,
  getPhotoFileName,
  selectHasPhotoFile,
} from '../store/photos';
import { usePlatform } from './usePlatform';

/** Returns a photo's local `uri`, downloading `size` first when neither it nor the full size is stored. */
export function usePhotoFile(photoId, size) {
  const dispatch = useDispatch();
  const { photoFiles } = usePlatform();
  const syncRequestCount = useSelector(selectSyncRequestCount);
  const storedSize = useSelector(state =>
    ['full', 'thumbnail'].find(candidate =>
      selectHasPhotoFile(state, photoId, candidate),
    ),
  );
  const [hasFailed, setHasFailed] = useState(false);
  const needsDownload = storedSize !== 'full' && storedSize !== size;

  useEffect(() => {
    if (needsDownload) {
      dispatch(downloadPhoto(photoId, size)).catch(() => setHasFailed(true));
    }
  }, [dispatch, needsDownload, photoId, size, syncRequestCount]);

  return {
    uri:
      storedSize &&
      photoFiles.getFileUri(getPhotoFileName(photoId, storedSize)),
    hasFailed,
  };
}
