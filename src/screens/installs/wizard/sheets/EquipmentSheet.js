import { useRef } from 'react';
import FormChips from '../../../../components/form/FormChips';
import FormField from '../../../../components/form/FormField';
import FormTextField from '../../../../components/form/FormTextField';
import PhotoPicker from '../../../../containers/PhotoPicker';
import { isCircuit } from '../../../../domain/circuits';
import { suggestEquipmentType } from '../../../../domain/circuitSuggestions';
import { EQUIPMENT_TYPE_LABELS } from '../../../../domain/labels';
import { setEquipment } from '../../../../domain/panelEdits';
import { equipmentFormSchema } from '../../../../domain/panelForms';
import { MAX_PHOTO_COUNT } from '../../../../domain/photos';
import { useCameraAccess } from '../../../../hooks/useCameraAccess';
import { usePhotoSources } from '../../../../hooks/usePhotoSources';
import FieldRow from '../components/FieldRow';
import { createEquipmentEditor } from '../editors';
import EditorSheet from './EditorSheet';
import ScanButton from './ScanButton';
import { useEditedCircuit } from './useEditedCircuit';
import { useEditorForm } from './useEditorForm';

const needsEquipment = slot => isCircuit(slot) && !slot.equipment;

const EquipmentSheet = () => {
  const { slot, nextSlot, sheetProps } = useEditedCircuit(needsEquipment);
  const scannerCamera = useCameraAccess();
  const modelFieldRef = useRef(null);

  const form = useEditorForm({
    schema: equipmentFormSchema,
    applyValues: (draft, values) => setEquipment(draft, slot.id, values),
    getNextEditor: () => nextSlot && createEquipmentEditor(nextSlot),
  });
  const { type, photos } = form.values;
  const isTypeSuggested =
    !slot.equipment &&
    type !== null &&
    type === suggestEquipmentType(slot.label);

  const photoSources = usePhotoSources(photo =>
    form.updateFieldValue('photos', latestPhotos => [...latestPhotos, photo]),
  );

  const removePhoto = photoId =>
    form.updateFieldValue('photos', latestPhotos =>
      latestPhotos.filter(photo => photo.id !== photoId),
    );

  return (
    <EditorSheet
      form={form}
      saveLabel="Save equipment"
      isBusy={photoSources.pendingCount > 0}
      {...sheetProps}
    >
      <FormChips
        name="type"
        label={isTypeSuggested ? 'Type, suggested from the label' : 'Type'}
        labelsByValue={EQUIPMENT_TYPE_LABELS}
      />
      <FieldRow>
        <FormTextField
          name="make"
          label="Make"
          autoCapitalize="words"
          autoCorrect={false}
          nextFieldRef={modelFieldRef}
        />
        <FormTextField
          ref={modelFieldRef}
          name="model"
          label="Model"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldRow>
      <FormTextField
        name="serial"
        label="Serial"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ScanButton
        camera={scannerCamera}
        label="Scan serial"
        subject={sheetProps.title}
        onScan={code => form.setFieldValue('serial', code)}
      />
      <FormField name="photos" label="Photos" hint="Partners see these">
        <PhotoPicker
          photoIds={photos.map(photo => photo.id)}
          maxCount={MAX_PHOTO_COUNT}
          sources={photoSources}
          onRemove={removePhoto}
        />
      </FormField>
    </EditorSheet>
  );
};

export default EquipmentSheet;
