import { useSelector } from 'react-redux';
import { selectPosition } from '../store/device';
import { formatDistance } from '../utils/formatNumbers';

/** Returns the formatted distance to `site`, or null while either position is unknown. */
export function useDistance(site) {
  return useSelector(state => {
    const position = selectPosition(state);
    return position && site ? formatDistance(position, site) : null;
  });
}
