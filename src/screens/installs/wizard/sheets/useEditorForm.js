import { useRef } from 'react';
import { useChangeEffect } from '../../../../hooks/useChangeEffect';
import { useForm } from '../../../../hooks/useForm';
import { useWizard } from '../WizardContext';

/**
 * Returns the open sheet's form, whose unsaved input the draft stores on every change.
 * `applyValues(draft, parsedValues)` returns the edited draft. After `submitAndContinue`, the
 * sheet moves to `getNextEditor(parsedValues)`, if there is one. `onSaved` receives that editor.
 */
export function useEditorForm({ schema, applyValues, getNextEditor, onSaved }) {
  const { editor, saveDraft, autosaveDraft, setEditor } = useWizard();
  const shouldContinueRef = useRef(false);

  const finishEditing = async (updateDraft, nextEditor = null) => {
    await saveDraft(latestDraft => ({
      ...updateDraft(latestDraft),
      editor: null,
    }));
    setEditor(nextEditor);
    if (nextEditor) {
      form.resetForm({ values: nextEditor.initialValues });
    }
    onSaved?.(nextEditor);
  };

  const form = useForm({
    schema,
    initialValues: editor.values ?? editor.initialValues,
    onSubmit: values =>
      finishEditing(
        latestDraft => applyValues(latestDraft, values),
        shouldContinueRef.current ? getNextEditor(values) : null,
      ),
  });
  const hasUnsavedInput = form.dirty || editor.values !== undefined;

  useChangeEffect(form.values, values =>
    autosaveDraft(latestDraft => ({
      ...latestDraft,
      editor: hasUnsavedInput ? { ...editor, values } : null,
    })),
  );

  const submitForm = shouldContinue => {
    shouldContinueRef.current = shouldContinue;
    return form.submitForm();
  };

  return {
    ...form,
    hasUnsavedInput,
    submitAndClose: () => submitForm(false),
    submitAndContinue: () => submitForm(true),
    /** Stores `updateDraft(draft)` in place of the form's values. A failure becomes `submitError`. */
    applyAndClose: updateDraft =>
      finishEditing(updateDraft).catch(form.setStatus),
  };
}
