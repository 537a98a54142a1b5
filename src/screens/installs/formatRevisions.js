import { EQUIPMENT_TYPE_LABELS, SITE_FIELD_LABELS } from '../../domain/labels';
import { getSlotName } from '../../domain/slots';
import { formatAmps } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';

const VALUE_FORMATTERS = {
  mainAmps: formatAmps,
  breakerAmps: formatAmps,
  equipmentType: type => EQUIPMENT_TYPE_LABELS[type],
};
const ADDITION_LABELS = {
  panel_added: 'Panel',
  slot_added: 'Breaker',
};

function describePhotoChange({ before, after }) {
  const addedCount = after.filter(id => !before.includes(id)).length;
  const removedCount = before.filter(id => !after.includes(id)).length;
  return (
    joinDetails(
      addedCount > 0 && `${addedCount} added`,
      removedCount > 0 && `${removedCount} removed`,
    ) || 'Reordered'
  );
}

/** Returns `{ label, value, previousValue }`. Only a replaced value has `previousValue`. */
function describeChange(change) {
  const { type, field, before, after } = change;
  if (!field) {
    return { label: ADDITION_LABELS[type], value: 'Added' };
  }
  const label = SITE_FIELD_LABELS[field];
  if (field === 'photoIds') {
    return { label, value: describePhotoChange(change) };
  }
  const formatValue = VALUE_FORMATTERS[field] ?? String;
  return {
    label,
    value: after === null ? 'Removed' : formatValue(after),
    previousValue: before === null ? undefined : formatValue(before),
  };
}

function getSubject({ panel, slot }) {
  if (slot) {
    const detail = joinDetails(panel.name, `slot ${slot.slotNumber}`);
    return { id: slot.id, title: getSlotName(slot), detail };
  }
  return panel
    ? { id: panel.id, title: panel.name }
    : { id: 'site', title: 'Site' };
}

/** Returns a `{ id, title, detail, fields }` for the site and each panel or slot that `changes` affect. */
export function groupChanges(changes) {
  const groups = new Map();
  for (const change of changes) {
    const subject = getSubject(change);
    const group = groups.get(subject.id) ?? { ...subject, fields: [] };
    group.fields.push(describeChange(change));
    groups.set(subject.id, group);
  }
  return [...groups.values()];
}
