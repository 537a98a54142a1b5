import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import SwitchRow from '../../../components/SwitchRow';
import { usePlatform } from '../../../hooks/usePlatform';
import { requestPermission, selectPermission } from '../../../store/device';
import { selectShouldReceivePush } from '../../../store/push';
import { setPushEnabled } from '../../../store/settings';
import { spacing } from '../../../theme';
import { showErrorToast } from '../../../utils/toasts';

const DESCRIPTION = Platform.select({
  ios: 'On iPhone, alerts arrive only while Inrush is open',
  default: 'Offers expire after 15 minutes',
});

const AlertsRow = () => {
  const dispatch = useDispatch();
  const { permissions } = usePlatform();
  const isOn = useSelector(selectShouldReceivePush);
  const permission = useSelector(state =>
    selectPermission(state, 'notifications'),
  );
  const [wasRequested, setWasRequested] = useState(false);
  const isDenied =
    permission === 'blocked' || (wasRequested && permission !== 'granted');

  const setAlertsEnabled = async isEnabled => {
    await dispatch(setPushEnabled(isEnabled));
    if (isEnabled) {
      await dispatch(requestPermission('notifications'));
      setWasRequested(true);
    }
  };

  return (
    <>
      <SwitchRow
        leading={
          <Icon
            name={isDenied ? 'bell-off-outline' : 'bell-outline'}
            size={22}
          />
        }
        title="New job alerts"
        subtitle={
          isDenied
            ? 'Blocked on this phone. Pull down on Queue to check for jobs.'
            : DESCRIPTION
        }
        value={isOn}
        onValueChange={isEnabled =>
          setAlertsEnabled(isEnabled).catch(showErrorToast)
        }
      />
      {isDenied && (
        <Button
          variant="secondary"
          label="Allow notifications in settings"
          onPress={permissions.openSettings}
          style={styles.button}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: { marginBottom: spacing.md },
});

export default AlertsRow;
