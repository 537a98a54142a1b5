import { EQUIPMENT_TYPE_LABELS, SITE_FIELD_LABELS } from '../../domain/labels';
import { getSlotName } from '../../domain/slots';
import { formatAmps } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';

const VALUE_FORMATTERS = {
  mainAmps: formatAmps,
  breakerAmps: formatAmps,
  equipmentType: type => EQUIPMENT_TYPE_LABELS[type],
};
const ADDITION_TEXTS = {
  panel_added: 'Panel added',
  slot_added: 'Breaker added',
};

function formatValue(field, value) {
  return value === null ? 'none' : (VALUE_FORMATTERS[field] ?? String)(value);
}

function describePhotoChange({ before, after }) {
  const addedCount = after.filter(id => !before.includes(id)).length;
  const removedCount = before.filter(id => !after.includes(id)).length;
  return (
    joinDetails(
      addedCount > 0 && `${addedCount} added`,
      removedCount > 0 && `${removedCount} removed`,
    ) || 'reordered'
  );
}

function describeChange(change) {
  const { type, field, before, after } = change;
  if (!field) {
    return ADDITION_TEXTS[type];
  }
  const difference =
    field === 'photoIds'
      ? describePhotoChange(change)
      : `${formatValue(field, before)} → ${formatValue(field, after)}`;
  return `${SITE_FIELD_LABELS[field]}: ${difference}`;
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

/** Returns a `{ id, title, detail, lines }` for the site and each panel or slot that `changes` affect. */
export function groupChanges(changes) {
  const groups = new Map();
  for (const change of changes) {
    const subject = getSubject(change);
    const group = groups.get(subject.id) ?? { ...subject, lines: [] };
    group.lines.push(describeChange(change));
    groups.set(subject.id, group);
  }
  return [...groups.values()];
}
