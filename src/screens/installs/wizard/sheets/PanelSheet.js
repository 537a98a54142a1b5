import FormTextField from '../../../../components/form/FormTextField';
import { COMMON_MAIN_AMPS } from '../../../../domain/circuitSuggestions';
import { removePanel, savePanel } from '../../../../domain/panelEdits';
import { createPanelFormSchema } from '../../../../domain/panelForms';
import RemoveButton from '../components/RemoveButton';
import { useWizard } from '../WizardContext';
import AmpsChips from './AmpsChips';
import EditorSheet from './EditorSheet';
import { useEditorForm } from './useEditorForm';

const PanelSheet = () => {
  const { draft, editor, panel, isRevision, setPanelId } = useWizard();
  const { isNew, panelId } = editor;

  const form = useEditorForm({
    schema: createPanelFormSchema(isNew ? [] : panel.slots),
    applyValues: (latestDraft, values) =>
      savePanel(latestDraft, panelId, values),
    onSaved: () => setPanelId(panelId),
  });

  return (
    <EditorSheet
      form={form}
      title={isNew ? 'Add a panel' : 'Edit panel'}
      saveLabel="Save panel"
    >
      <FormTextField
        name="name"
        label="Panel name"
        placeholder="Garage subpanel"
        enterKeyHint="done"
      />
      <FormTextField
        name="mainAmps"
        label="Main breaker amps"
        inputMode="numeric"
        selectTextOnFocus
      />
      <AmpsChips name="mainAmps" ratings={COMMON_MAIN_AMPS} />
      {!isNew && !isRevision && draft.panels.length > 1 && (
        <RemoveButton
          label="Remove panel"
          title="Remove this panel?"
          detail="Its breakers, sensors and equipment are removed with it."
          confirmLabel="Remove"
          onConfirm={() =>
            form.applyAndClose(latestDraft => removePanel(latestDraft, panelId))
          }
        />
      )}
    </EditorSheet>
  );
};

export default PanelSheet;
