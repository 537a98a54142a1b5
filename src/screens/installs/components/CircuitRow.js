import { StyleSheet } from 'react-native';
import ListRow from '../../../components/ListRow';
import Thumbnail from '../../../containers/Thumbnail';
import { getSlotName } from '../../../domain/slots';
import SlotTile from './SlotTile';

/** With `hasPhoto`, the equipment's first photo precedes `trailing`. */
const CircuitRow = ({ slot, tone, hasPhoto, trailing, onSelect, ...props }) => {
  const photoId = hasPhoto && slot.equipment?.photoIds[0];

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
