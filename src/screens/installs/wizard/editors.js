import uuid from 'react-native-uuid';
import {
  EMPTY_BREAKER_VALUES,
  suggestEquipmentType,
} from '../../../domain/circuitSuggestions';

// An editor is the JSON description of an open sheet: its `type`, its subject and its form's
// `initialValues`. While the form has unsaved `values`, the draft stores them with the editor.

export function createPanelEditor(panel) {
  return {
    type: 'panel',
    isNew: !panel,
    panelId: panel?.id ?? uuid.v4(),
    initialValues: panel
      ? { name: panel.name, mainAmps: String(panel.mainAmps) }
      : { name: '', mainAmps: '100' },
  };
}

/** `slot` is undefined for a new breaker. */
export function createSlotEditor(panelId, slotNumber, slot) {
  const { label, breakerAmps, poles } = slot ?? EMPTY_BREAKER_VALUES;
  return {
    type: 'slot',
    isNew: !slot,
    panelId,
    slotId: slot?.id ?? uuid.v4(),
    initialValues: {
      slotNumber: String(slotNumber),
      breakerAmps: String(breakerAmps),
      poles,
      label,
    },
  };
}

export function createSensorEditor({ id, sensorId }) {
  return {
    type: 'sensor',
    slotId: id,
    initialValues: { sensorId: sensorId ?? '' },
  };
}

export function createEquipmentEditor({ id, label, equipment }) {
  return {
    type: 'equipment',
    slotId: id,
    initialValues: {
      type: equipment?.type ?? suggestEquipmentType(label),
      make: equipment?.make ?? '',
      model: equipment?.model ?? '',
      serial: equipment?.serial ?? '',
      photos: equipment?.photoIds.map(photoId => ({ id: photoId })) ?? [],
    },
  };
}
