import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import ListRow from '../../../components/ListRow';
import Touchable from '../../../components/Touchable';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatNumbers';
import { joinDetails } from '../../../utils/formatText';
import { formatShortDate } from '../../../utils/formatTime';
import SiteStateBadge from './SiteStateBadge';
import SyncStateLabel from './SyncStateLabel';

const HandedOffRow = ({ site }) => {
  const navigation = useNavigation();

  return (
    <Touchable onPress={() => navigation.navigate('Site', { siteId: site.id })}>
      <ListRow
        title={site.address}
        subtitle={joinDetails(
          site.handedOffAt && formatShortDate(site.handedOffAt),
          formatCount(site.circuitCount, 'circuit'),
          site.revisionCount > 0 && `revision ${site.revisionCount}`,
        )}
        trailing={<SiteStateBadge state={site.state} />}
      />
      {site.syncState && (
        <View style={styles.syncState}>
          <SyncStateLabel syncState={site.syncState} />
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  syncState: { marginTop: -spacing.sm, paddingBottom: spacing.md },
});

export default HandedOffRow;
