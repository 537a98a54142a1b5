import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import ButtonRow from '../../../components/ButtonRow';
import Card from '../../../components/Card';
import ConfirmSheet from '../../../components/ConfirmSheet';
import ErrorNotice from '../../../components/ErrorNotice';
import Notice from '../../../components/Notice';
import Text from '../../../components/Text';
import { getErrorMessage } from '../../../domain/errorMessages';
import { hasConflict, isSiteHandedOff } from '../../../domain/sites';
import {
  acceptServerVersion,
  keepLocalVersion,
} from '../../../store/siteActions';
import { selectSiteRecords } from '../../../store/sites';
import { joinDetails } from '../../../utils/formatText';
import { formatRecentTime } from '../../../utils/formatTime';

const ConflictCard = ({ records }) => {
  const { site, draft } = records;
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const { title, detail } = getErrorMessage('site_changed');

  const handleKeepMine = async () => {
    await dispatch(keepLocalVersion(draft.id));
    if (draft.isHandoffRequested || isSiteHandedOff(records)) {
      navigation.popTo('Site', { siteId: draft.id });
    }
  };

  return (
    <Card>
      <Notice
        tone="warning"
        icon="account-edit"
        title={title}
        detail={
          site?.version > draft.baseVersion
            ? joinDetails(site.updatedByName, formatRecentTime(site.updatedAt))
            : detail
        }
      />
      <Text>
        Your edits are safe on this phone. The version you choose replaces the
        other.
      </Text>
      <ButtonRow
        isEvenlySplit
        secondary={{
          label: 'Use theirs',
          onPress: () => setIsConfirming(true),
        }}
        primary={{
          label: 'Keep mine',
          onPress: handleKeepMine,
        }}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Use their version?"
          detail="Your unsent edits and photos for this site are removed from this phone."
          confirmLabel="Discard mine"
          onConfirm={() => dispatch(acceptServerVersion(draft.id))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
};

/** Names why the server refused the site's last write. Without a rejection it renders `children`. */
const RejectionNotice = ({ siteId, children }) => {
  const records = useSelector(state => selectSiteRecords(state, siteId));

  if (hasConflict(records)) {
    return <ConflictCard records={records} />;
  }
  return records.rejection ? (
    <ErrorNotice code={records.rejection.code} />
  ) : (
    children
  );
};

export default RejectionNotice;
