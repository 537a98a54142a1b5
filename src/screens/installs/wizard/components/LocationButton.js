import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../../components/Button';
import { usePlatform } from '../../../../hooks/usePlatform';
import { requestPermission, selectPermission } from '../../../../store/device';
import { showErrorToast } from '../../../../utils/toasts';

function showLocationError() {
  showErrorToast({ code: 'location_unavailable' });
}

/** Passes the phone's `{ lat, lng }` to `onLocate`. */
const LocationButton = ({ onLocate }) => {
  const dispatch = useDispatch();
  const { location, permissions } = usePlatform();
  const isBlocked = useSelector(
    state => selectPermission(state, 'location') === 'blocked',
  );
  const [isLocating, setIsLocating] = useState(false);

  const locatePhone = async () => {
    if ((await dispatch(requestPermission('location'))) !== 'granted') {
      showLocationError();
      return;
    }
    setIsLocating(true);
    await location.getCurrentPosition().then(onLocate, showLocationError);
    setIsLocating(false);
  };

  return (
    <Button
      variant="secondary"
      icon={isBlocked ? 'crosshairs-off' : 'crosshairs-gps'}
      label={isBlocked ? 'Allow location in settings' : 'Use my location'}
      isLoading={isLocating}
      onPress={isBlocked ? permissions.openSettings : locatePhone}
    />
  );
};

export default LocationButton;
