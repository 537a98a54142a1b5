import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import Notice from '../../../components/Notice';
import ConnectionBanner from '../../../containers/ConnectionBanner';
import { useDelayedFlag } from '../../../hooks/useDelayedFlag';
import {
  selectIsOffline,
  selectIsSphereSuspended,
} from '../../../store/connection';
import { selectIsAcceptUnconfirmed } from '../../../store/dispatches';
import { selectHasUnsentChanges } from '../../../store/outbox';

/** Marks a job with unsent changes. Otherwise it is the connection banner, so the two never stack. */
const UnsentNotice = ({ job, request }) => {
  const navigation = useNavigation();
  const isOffline = useSelector(selectIsOffline);
  const isSphereSuspended = useSelector(selectIsSphereSuspended);
  const hasUnsentChanges = useSelector(state =>
    selectHasUnsentChanges(state, job.id),
  );
  const isAcceptUnconfirmed = useSelector(state =>
    selectIsAcceptUnconfirmed(state, job.id),
  );
  const isSendingSlowly = useDelayedFlag(hasUnsentChanges);
  const isWaiting = isOffline ? hasUnsentChanges : isSendingSlowly;

  if (!isWaiting || isSphereSuspended) {
    return <ConnectionBanner request={request} fetchedAt={job.fetchedAt} />;
  }
  return (
    <Notice
      tone="warning"
      icon={isOffline ? 'cloud-off-outline' : 'cloud-upload-outline'}
      title="Not sent yet"
      detail={
        isAcceptUnconfirmed
          ? 'Not confirmed yet. This job may go to someone else.'
          : 'Saved on this phone. It sends by itself when you have a signal.'
      }
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
};

export default UnsentNotice;
