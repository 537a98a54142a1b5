import { StyleSheet, useWindowDimensions } from 'react-native';
import ListRow from '../../../components/ListRow';
import Thumbnail from '../../../containers/Thumbnail';
import { getSlotName } from '../../../domain/slots';
import SlotTile from './SlotTile';

const MIN_WIDTH_FOR_PHOTO = 350;

/** With `hasPhoto`, the equipment's first photo precedes `trailing` on a screen that is wide enough. */
const CircuitRow = ({ slot, tone, hasPhoto, trailing, onSelect, ...props }) => {
  const { width, fontScale } = useWindowDimensions();
  const isWideEnough = width / fontScale >= MIN_WIDTH_FOR_PHOTO;
  const photoId = hasPhoto && isWideEnough && slot.equipment?.photoIds[0];

  return (
    <ListRow
      leading={<SlotTile slot={slot} tone={tone} />}
      title={getSlotName(slot)}
      trailing={
        <>
          {photoId && <Thumbnail photoId={photoId} style={styles.photo} />}
          {trailing}
        </>
      }
      onPress={() => onSelect(slot)}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  photo: { width: 44 },
});

export default CircuitRow;
