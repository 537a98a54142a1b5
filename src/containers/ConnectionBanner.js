import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import Notice from '../components/Notice';
import { getErrorMessage } from '../domain/errorMessages';
import { selectIsOffline, selectIsSphereSuspended } from '../store/connection';
import { selectUnsentCount } from '../store/outbox';
import { formatCount } from '../utils/formatNumbers';
import { formatRecentTime } from '../utils/formatTime';

// The store tracks these two conditions, and knows when they have ended.
const CONNECTION_CODES = ['network_error', 'sphere_suspended'];

/** Says why a screen shows cached data, and how old it is. Renders nothing while requests succeed. */
const ConnectionBanner = ({ request, fetchedAt }) => {
  const navigation = useNavigation();
  const isOffline = useSelector(selectIsOffline);
  const isSphereSuspended = useSelector(selectIsSphereSuspended);
  const unsentCount = useSelector(selectUnsentCount);

  const age = fetchedAt && `updated ${formatRecentTime(fetchedAt)}`;
  const openSyncStatus = () => navigation.navigate('SyncStatus');

  if (isSphereSuspended) {
    return (
      <Notice
        tone="danger"
        icon="pause-circle"
        {...getErrorMessage('sphere_suspended')}
        onPress={openSyncStatus}
      />
    );
  }
  if (isOffline) {
    return (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        title="You're offline"
        note={age}
        detail={
          unsentCount > 0 &&
          `${formatCount(unsentCount, 'change')} waiting to send`
        }
        onPress={openSyncStatus}
      />
    );
  }
  if (
    fetchedAt &&
    request?.error &&
    !CONNECTION_CODES.includes(request.error.code)
  ) {
    const { title } = getErrorMessage(request.error.code);
    return (
      <Notice
        tone="warning"
        icon="refresh"
        title={title}
        note={age}
        detail="Try again"
        onPress={request.refresh}
      />
    );
  }
  return null;
};

export default ConnectionBanner;
