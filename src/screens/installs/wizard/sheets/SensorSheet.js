import { useState } from 'react';
import Button from '../../../../components/Button';
import FormTextField from '../../../../components/form/FormTextField';
import { findSensorOwner, isMissingSensor } from '../../../../domain/circuits';
import { setSensor, swapSensors } from '../../../../domain/panelEdits';
import { createSensorFormSchema } from '../../../../domain/panelForms';
import { getSlotName } from '../../../../domain/slots';
import { useCameraAccess } from '../../../../hooks/useCameraAccess';
import { joinDetails } from '../../../../utils/formatText';
import RemoveButton from '../components/RemoveButton';
import { createSensorEditor } from '../editors';
import EditorSheet from './EditorSheet';
import ScanButton from './ScanButton';
import { useEditedCircuit } from './useEditedCircuit';
import { useEditorForm } from './useEditorForm';

const SensorSheet = () => {
  const { panels, slot, nextSlot, sheetProps } =
    useEditedCircuit(isMissingSensor);
  const camera = useCameraAccess();
  const [lastScan, setLastScan] = useState(null);
  const wasScanned = lastScan?.slotId === slot.id;

  const form = useEditorForm({
    schema: createSensorFormSchema(panels, slot.id),
    applyValues: (draft, { sensorId }) => setSensor(draft, slot.id, sensorId),
    getNextEditor: () => nextSlot && createSensorEditor(nextSlot),
    onSaved: nextEditor => nextEditor && wasScanned && camera.openCamera(),
  });
  const { sensorId } = form.values;
  const owner =
    form.submitCount > 0 && findSensorOwner(panels, slot.id, sensorId);

  const handleScan = code => {
    setLastScan({ slotId: slot.id, code });
    form.setFieldValue('sensorId', code);
  };

  return (
    <EditorSheet form={form} saveLabel="Save sensor" {...sheetProps}>
      <FormTextField
        name="sensorId"
        label="Sensor ID"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint={nextSlot ? 'next' : 'done'}
        submitBehavior="submit"
        onSubmitEditing={form.submitAndContinue}
      />
      {owner && (
        <Button
          variant="secondary"
          icon="swap-horizontal"
          label={`${slot.sensorId ? 'Swap with' : 'Move it from'} ${getSlotName(owner)}`}
          onPress={() =>
            form.applyAndClose(draft => swapSensors(draft, slot.id, sensorId))
          }
        />
      )}
      <ScanButton
        camera={camera}
        label="Scan sensor"
        subject={joinDetails(sheetProps.title, sheetProps.detail)}
        // When the scanner reopens for the next circuit, it still faces the previous one's label.
        ignoredCode={wasScanned ? undefined : lastScan?.code}
        onScan={handleScan}
      />
      {slot.sensorId === sensorId && !form.dirty && (
        <RemoveButton
          label="Remove sensor"
          title="Remove this sensor?"
          detail="The circuit keeps its label and equipment."
          confirmLabel="Remove"
          onConfirm={() =>
            form.applyAndClose(draft => setSensor(draft, slot.id, null))
          }
        />
      )}
    </EditorSheet>
  );
};

export default SensorSheet;
