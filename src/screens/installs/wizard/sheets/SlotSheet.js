import { removeSlot, saveSlot } from '../../../../domain/panelEdits';
import { createSlotFormSchema } from '../../../../domain/panelForms';
import { findNextFreeSlotNumber } from '../../../../domain/slots';
import { joinDetails } from '../../../../utils/formatText';
import { describePanel } from '../../formatSites';
import RemoveButton from '../components/RemoveButton';
import { createSlotEditor } from '../editors';
import { useWizard } from '../WizardContext';
import EditorSheet from './EditorSheet';
import SlotFields from './SlotFields';
import { useEditorForm } from './useEditorForm';

const SlotSheet = () => {
  const { editor, panel, isRevision } = useWizard();
  const { isNew } = editor;

  const form = useEditorForm({
    schema: createSlotFormSchema(panel, editor.slotId),
    applyValues: (draft, values) => saveSlot(draft, editor, values),
    getNextEditor: values => {
      const slotNumber = findNextFreeSlotNumber(
        [...panel.slots, values],
        values.slotNumber,
      );
      return slotNumber && createSlotEditor(panel.id, slotNumber);
    },
  });

  return (
    <EditorSheet
      form={form}
      title={isNew ? 'Add breaker' : 'Edit breaker'}
      detail={joinDetails(panel.name, describePanel(panel))}
      saveLabel="Save breaker"
      continueLabel={isNew && 'Save and add next'}
    >
      <SlotFields mainAmps={panel.mainAmps} isNew={isNew} />
      {!isNew && !isRevision && (
        <RemoveButton
          label="Remove breaker"
          title="Remove this breaker?"
          detail="Its sensor, equipment and photos are removed with it."
          confirmLabel="Remove"
          onConfirm={() =>
            form.applyAndClose(draft => removeSlot(draft, editor.slotId))
          }
        />
      )}
    </EditorSheet>
  );
};

export default SlotSheet;
