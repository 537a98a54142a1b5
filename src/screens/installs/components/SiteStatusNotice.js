import { useNavigation } from '@react-navigation/native';
import Notice from '../../../components/Notice';
import ConnectionBanner from '../../../containers/ConnectionBanner';
import { findLastEntry, getSyncState } from '../../../domain/sites';
import { formatDate } from '../../../utils/formatTime';

const WaitingNotice = ({ isHandoff }) => {
  const navigation = useNavigation();

  return (
    <Notice
      tone="warning"
      icon="cloud-upload-outline"
      title={`${isHandoff ? 'Handoff' : 'Revision'} waiting to send`}
      detail="Saved on this phone. It sends by itself when you have a signal."
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
};

/** Says whether the server has a handed-off site as shown. `records` come from `selectSiteRecords`. */
const SiteStatusNotice = ({ records, request }) => {
  const { site, entries } = records;
  const isWaiting = entries.length > 0;
  const isEditing = getSyncState(records) === 'unqueued';

  return (
    <>
      {isWaiting ? (
        <WaitingNotice isHandoff={Boolean(findLastEntry(entries, 'handoff'))} />
      ) : (
        <ConnectionBanner request={request} fetchedAt={site.fetchedAt} />
      )}
      {isEditing && (
        <Notice
          icon="pencil-outline"
          title="You have unfinished edits"
          detail="They stay on this phone until you save the revision."
        />
      )}
      {!isWaiting && !isEditing && site.handedOffAt && (
        <Notice
          tone="success"
          icon="check-circle"
          title={`Handed off ${formatDate(site.handedOffAt)}`}
          detail="A change on a mapped circuit now creates a job."
        />
      )}
    </>
  );
};

export default SiteStatusNotice;
