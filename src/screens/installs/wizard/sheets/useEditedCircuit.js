import {
  findNextSlot,
  findSlot,
  findSlotPanel,
} from '../../../../domain/circuits';
import { getSlotName } from '../../../../domain/slots';
import { joinDetails } from '../../../../utils/formatText';
import { describeSlot } from '../../formatSites';
import { useWizard } from '../WizardContext';

/** Returns the open sheet's `slot`, the `nextSlot` that `isIncomplete`, and EditorSheet's text props. */
export function useEditedCircuit(isIncomplete) {
  const { draft, editor } = useWizard();
  const { panels } = draft;
  const slot = findSlot(panels, editor.slotId);
  const nextSlot = findNextSlot(panels, slot.id, isIncomplete);

  return {
    panels,
    slot,
    nextSlot,
    sheetProps: {
      title: getSlotName(slot),
      detail: joinDetails(
        panels.length > 1 && findSlotPanel(panels, slot.id).name,
        describeSlot(slot),
      ),
      continueLabel: nextSlot && 'Save and next',
    },
  };
}
