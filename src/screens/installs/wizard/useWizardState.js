import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { isSiteHandedOff } from '../../../domain/sites';
import { queueSiteSave, saveSiteDraft } from '../../../store/siteActions';
import { selectSiteRecords } from '../../../store/sites';

/** Returns what the steps and sheets share. `editor` describes the open sheet (see editors.js). */
export function useWizardState(draft) {
  const dispatch = useDispatch();
  const records = useSelector(state => selectSiteRecords(state, draft.id));
  const [stepIndex, setStepIndex] = useState(draft.stepIndex);
  const [editor, setEditor] = useState(draft.editor);
  const [panelId, setPanelId] = useState(draft.editor?.panelId);
  const [restoredAt, setRestoredAt] = useState(draft.updatedAt);
  const [saveError, setSaveError] = useState(null);

  /** Stores `updateDraft(latestDraft)`, and rejects when storage fails. */
  const saveDraft = async updateDraft => {
    await dispatch(saveSiteDraft(draft, updateDraft));
    setSaveError(null);
  };

  /** Stores typed input. A failure becomes `saveError`. */
  const autosaveDraft = updateDraft =>
    saveDraft(updateDraft).catch(setSaveError);

  const goToStep = async index => {
    await saveDraft(latestDraft => ({ ...latestDraft, stepIndex: index }));
    await dispatch(queueSiteSave(draft.id));
    setRestoredAt(undefined);
    setStepIndex(index);
  };

  return {
    draft,
    records,
    isRevision: isSiteHandedOff(records),
    stepIndex,
    editor,
    panel: draft.panels.find(({ id }) => id === panelId) ?? draft.panels[0],
    restoredAt,
    saveError,
    saveDraft,
    autosaveDraft,
    goToStep,
    setEditor,
    setPanelId,
  };
}
