import Button from '../../../components/Button';
import LabelledText from '../../../components/LabelledText';
import Sheet from '../../../components/Sheet';
import PhotoGrid from '../../../containers/PhotoGrid';
import { getSlotName } from '../../../domain/slots';
import { describeEquipment, describeSlot } from '../formatSites';

const Detail = ({ label, value }) => (
  <LabelledText accessible label={label} text={value ?? 'Not recorded'} />
);

/** A circuit of a handed-off site, read-only. */
const CircuitSheet = ({ slot, onClose }) => {
  const { sensorId, equipment } = slot;

  return (
    <Sheet
      title={getSlotName(slot)}
      detail={describeSlot(slot)}
      onClose={onClose}
    >
      <Detail label="Sensor ID" value={sensorId} />
      <Detail label="Equipment" value={equipment && describeEquipment(slot)} />
      <Detail label="Serial" value={equipment?.serial} />
      {equipment?.photoIds.length > 0 && (
        <PhotoGrid photoIds={equipment.photoIds} />
      )}
      <Button variant="secondary" label="Done" onPress={onClose} />
    </Sheet>
  );
};

export default CircuitSheet;
