import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import PhotoViewer from '../../../containers/PhotoViewer';
import Thumbnail from '../../../containers/Thumbnail';
import { EQUIPMENT_TYPE_LABELS } from '../../../domain/labels';
import { getOccupiedSlotNumbers } from '../../../domain/slots';
import { TRADE_ICONS } from '../../../theme';
import { formatAmps } from '../../../utils/formatNumbers';
import { joinDetails } from '../../../utils/formatText';

const PHOTO_SIZE = 80;

function describeBreaker(slot) {
  const slotNumbers = getOccupiedSlotNumbers(slot).join(' + ');
  return joinDetails(
    slot.panelName,
    `${slot.poles === 2 ? 'slots' : 'slot'} ${slotNumbers}`,
    formatAmps(slot.breakerAmps),
  );
}

const EquipmentCard = ({ job: { equipment, slot, trade } }) => {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { type, make, model, serial, photoIds = [] } = equipment ?? {};
  const makeAndModel = [make, model].filter(Boolean).join(' ');

  return (
    <Card style={styles.card}>
      {photoIds.length > 0 ? (
        <Touchable
          aria-label="View equipment photo"
          onPress={() => setIsViewerOpen(true)}
        >
          <Thumbnail photoId={photoIds[0]} style={styles.photo} />
        </Touchable>
      ) : (
        <IconTile icon={TRADE_ICONS[trade]} tone={trade} size={PHOTO_SIZE} />
      )}
      <View style={styles.text}>
        <Text variant="bodyStrong">
          {EQUIPMENT_TYPE_LABELS[type] ?? 'Equipment not recorded'}
        </Text>
        {makeAndModel !== '' && <Text selectable>{makeAndModel}</Text>}
        {Boolean(serial) && (
          <Text
            selectable
            variant="caption"
            color="textMuted"
          >{`Serial ${serial}`}</Text>
        )}
        <Text variant="caption" color="textMuted">
          {describeBreaker(slot)}
        </Text>
      </View>
      {isViewerOpen && (
        <PhotoViewer
          title={slot.label}
          photoIds={photoIds}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  photo: { width: PHOTO_SIZE },
  text: { flex: 1 },
});

export default EquipmentCard;
