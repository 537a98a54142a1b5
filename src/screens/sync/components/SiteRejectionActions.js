import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import ButtonRow from '../../../components/ButtonRow';
import Text from '../../../components/Text';
import { hasUnqueuedEdits, isSiteHandedOff } from '../../../domain/sites';
import { selectSiteRecords } from '../../../store/sites';

/** Leads to a refused site. Refused edits cannot be dismissed here, only resolved in the wizard. */
const SiteRejectionActions = ({ siteId, onDismiss }) => {
  const navigation = useNavigation();
  const records = useSelector(state => selectSiteRecords(state, siteId));
  const hasEdits = hasUnqueuedEdits(records);
  const routeName = isSiteHandedOff(records) && !hasEdits ? 'Site' : 'Install';

  return (
    <>
      {hasEdits && <Text>Your edits are still on this phone.</Text>}
      <ButtonRow
        isEvenlySplit
        secondary={!hasEdits && { label: 'Dismiss', onPress: onDismiss }}
        primary={{
          label: 'Open install',
          variant: 'secondary',
          onPress: () => navigation.navigate(routeName, { siteId }),
        }}
      />
    </>
  );
};

export default SiteRejectionActions;
