import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { showErrorToast } from '../utils/toasts';

/** Returns SectionedList's `paging`. It dispatches `createThunk()` while `list` has a `nextCursor`. */
export function useNextPage(list, createThunk) {
  const dispatch = useDispatch();
  const [isLoading, setIsLoading] = useState(false);

  const loadNextPage = async () => {
    if (isLoading || !list?.nextCursor) {
      return;
    }
    setIsLoading(true);
    await dispatch(createThunk()).catch(showErrorToast);
    setIsLoading(false);
  };

  return { isLoading, loadNextPage };
}
