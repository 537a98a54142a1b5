import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ErrorNotice from '../../components/ErrorNotice';
import Header from '../../components/Header';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import {
  selectIsOffline,
  selectIsSphereSuspended,
  syncRequested,
} from '../../store/connection';
import { refreshQueue, selectQueueFetchedAt } from '../../store/dispatches';
import {
  selectOutboxEntries,
  selectUnsentCount,
  selectUnsentPhotos,
} from '../../store/outbox';
import { selectRejections } from '../../store/rejections';
import { joinDetails } from '../../utils/formatText';
import { formatRecentTime } from '../../utils/formatTime';
import EntryRow from './components/EntryRow';
import RejectionCard from './components/RejectionCard';
import UploadRow from './components/UploadRow';

const TryNowButton = () => {
  const dispatch = useDispatch();
  const [isSyncing, setIsSyncing] = useState(false);

  // Background sync reports no result, so one awaited request tells the user whether the server answered.
  const handlePress = () => {
    setIsSyncing(true);
    dispatch(syncRequested());
    return dispatch(refreshQueue()).finally(() => setIsSyncing(false));
  };

  return (
    <Button
      icon="sync"
      label="Try now"
      isLoading={isSyncing}
      onPress={handlePress}
    />
  );
};

const SyncStatusScreen = ({ navigation }) => {
  const entries = useSelector(selectOutboxEntries);
  const photos = useSelector(selectUnsentPhotos);
  const unsentCount = useSelector(selectUnsentCount);
  const rejections = useSelector(selectRejections);
  const isOffline = useSelector(selectIsOffline);
  const isSphereSuspended = useSelector(selectIsSphereSuspended);
  const syncedAt = useSelector(selectQueueFetchedAt);
  const subtitle = joinDetails(
    isOffline && 'Offline',
    syncedAt && `Last synced ${formatRecentTime(syncedAt)}`,
  );

  return (
    <Screen
      header={
        <Header
          title="Sync status"
          subtitle={subtitle}
          onBack={navigation.goBack}
        />
      }
      footer={
        (unsentCount > 0 || isOffline || isSphereSuspended) && <TryNowButton />
      }
    >
      <ScrollContent>
        {isSphereSuspended && <ErrorNotice code="sphere_suspended" />}
        {unsentCount + rejections.length === 0 ? (
          <EmptyState
            icon="cloud-check-outline"
            title="Up to date"
            detail="Everything you submitted has been sent."
          />
        ) : (
          <Notice
            icon="shield-check"
            title="Everything below is saved on this phone."
          />
        )}
        {unsentCount > 0 && (
          <Section title="Waiting to send" detail={unsentCount}>
            <RowGroup>
              {entries.map(entry => (
                <EntryRow key={entry.id} entry={entry} />
              ))}
              {photos.map(photo => (
                <UploadRow key={photo.id} upload={photo} />
              ))}
            </RowGroup>
          </Section>
        )}
        {rejections.length > 0 && (
          <Section title="Needs your attention" detail={rejections.length}>
            {rejections.map(rejection => (
              <RejectionCard key={rejection.id} rejection={rejection} />
            ))}
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
};

export default SyncStatusScreen;
