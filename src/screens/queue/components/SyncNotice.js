import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import Notice from '../../../components/Notice';
import { useDelayedFlag } from '../../../hooks/useDelayedFlag';
import {
  selectIsOffline,
  selectIsSphereSuspended,
} from '../../../store/connection';
import { selectUnsentCount } from '../../../store/outbox';
import { selectRejectionCount } from '../../../store/rejections';
import { formatCount } from '../../../utils/formatNumbers';

/** Points to Sync status for refused work, and for unsent work that the offline banner does not count. */
const SyncNotice = () => {
  const navigation = useNavigation();
  const rejectionCount = useSelector(selectRejectionCount);
  const unsentCount = useSelector(selectUnsentCount);
  const isOffline = useSelector(selectIsOffline);
  const isSphereSuspended = useSelector(selectIsSphereSuspended);
  const isSendingSlowly = useDelayedFlag(
    unsentCount > 0 && !isOffline && !isSphereSuspended,
  );
  const openSyncStatus = () => navigation.navigate('SyncStatus');

  return (
    <>
      {isSendingSlowly && (
        <Notice
          icon="cloud-upload-outline"
          title={`Sending ${formatCount(unsentCount, 'change')}`}
          onPress={openSyncStatus}
        />
      )}
      {rejectionCount > 0 && (
        <Notice
          tone="danger"
          icon="alert-circle"
          title={`${formatCount(rejectionCount, 'change')} couldn't be sent`}
          onPress={openSyncStatus}
        />
      )}
    </>
  );
};

export default SyncNotice;
