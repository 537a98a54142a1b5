import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import ProgressBar from '../../../components/ProgressBar';
import Text from '../../../components/Text';
import { STEP_COUNT } from '../../../domain/installSteps';
import { sizes, spacing } from '../../../theme';
import { joinDetails } from '../../../utils/formatText';
import {
  describeEquipmentProgress,
  describeSensorProgress,
  formatAddress,
} from '../formatSites';
import SiteStateBadge from './SiteStateBadge';
import SyncStateLabel from './SyncStateLabel';

function describeProgress(site) {
  if (site.circuitCount === 0) {
    return 'No circuits yet';
  }
  return site.state === 'mapped'
    ? describeEquipmentProgress(site)
    : describeSensorProgress(site);
}

/** A site in progress. Pressing it resumes the wizard. */
const InstallCard = ({ site, onDelete }) => {
  const navigation = useNavigation();
  const address = formatAddress(site.address);
  const isDraft = site.state === 'draft';

  return (
    <View>
      <Card
        padding="rows"
        onPress={() => navigation.navigate('Install', { siteId: site.id })}
      >
        <ListRow
          title={address}
          subtitle={joinDetails(site.locality, site.customerFirstName)}
          trailing={<SiteStateBadge state={site.state} />}
        />
        <ProgressBar progress={(site.stepIndex + 0.5) / STEP_COUNT} />
        <View style={[styles.footer, isDraft && styles.footerBesideButton]}>
          <Text variant="caption" color="textMuted">
            {joinDetails(
              `Step ${site.stepIndex + 1} of ${STEP_COUNT}`,
              describeProgress(site),
            )}
          </Text>
          {site.syncState && <SyncStateLabel syncState={site.syncState} />}
        </View>
      </Card>
      {isDraft && (
        <IconButton
          icon="trash-can-outline"
          label={`Delete draft: ${address}`}
          color="textMuted"
          onPress={() => onDelete(site)}
          style={styles.deleteButton}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {
    minHeight: sizes.touchTarget - 2,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  footerBesideButton: { paddingRight: sizes.touchTarget - spacing.card },
  deleteButton: { position: 'absolute', right: 0, bottom: 0 },
});

export default InstallCard;
