import { StyleSheet, View } from 'react-native';
import Button from '../components/Button';
import Card from '../components/Card';
import Divider from '../components/Divider';
import Icon from '../components/Icon';
import IconLabel from '../components/IconLabel';
import LabelledText from '../components/LabelledText';
import SiteMapView from '../components/SiteMapView';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import { useDistance } from '../hooks/useDistance';
import { usePlatform } from '../hooks/usePlatform';
import { sizes, spacing } from '../theme';
import { joinDetails } from '../utils/formatText';
import { showErrorToast } from '../utils/toasts';

const AccessNotes = ({ site: { accessNotes, customerFirstName } }) => {
  if (!accessNotes) {
    return (
      <IconLabel
        icon="account-outline"
        label={`Customer: ${customerFirstName}`}
      />
    );
  }
  return (
    <View style={styles.notesRow}>
      <Icon name="key-variant" />
      <LabelledText
        label={`Access notes · ask for ${customerFirstName}`}
        text={accessNotes}
        style={styles.notes}
      />
    </View>
  );
};

const SiteCard = ({ site }) => {
  const { maps } = usePlatform();
  const distance = useDistance(site);
  const { lat, lng, address } = site;

  const openDirections = () =>
    maps
      .openDirections({ lat, lng, address })
      .catch(() => showErrorToast({ code: 'map_app_missing' }));

  return (
    <Card padding="none">
      <SiteMapView
        lat={lat}
        lng={lng}
        label={`Map of ${address}`}
        height={132}
      />
      <View style={styles.body}>
        <View style={styles.addressRow}>
          <Touchable
            role="link"
            onPress={openDirections}
            style={styles.address}
          >
            <Text variant="bodyStrong">{address}</Text>
            <Text variant="caption" color="textMuted">
              {joinDetails(site.locality, distance && `${distance} away`)}
            </Text>
          </Touchable>
          <Button
            variant="secondary"
            icon="navigation-variant"
            label="Navigate"
            onPress={openDirections}
            style={styles.button}
          />
        </View>
        <Divider />
        <AccessNotes site={site} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.card },
  addressRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  address: {
    flexGrow: 100,
    flexBasis: 150,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  button: { flexGrow: 1, minHeight: sizes.touchTarget },
  notesRow: { flexDirection: 'row', gap: spacing.md },
  notes: { flex: 1 },
});

export default SiteCard;
