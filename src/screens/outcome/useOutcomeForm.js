import { useCallback, useEffect, useState } from 'react';
import uuid from 'react-native-uuid';
import { useDispatch, useStore } from 'react-redux';
import { EMPTY_OUTCOME_VALUES, outcomeFormSchema } from '../../domain/outcomes';
import { useForm } from '../../hooks/useForm';
import {
  queueOutcome,
  saveOutcomeDraft,
  selectOutcomeDraft,
} from '../../store/jobActions';
import { showErrorToast } from '../../utils/toasts';

function createDraft(job) {
  return {
    dispatchId: job.id,
    outcomeId: uuid.v4(),
    circuitLabel: job.slot.label,
    values: EMPTY_OUTCOME_VALUES,
  };
}

/** Returns the outcome form of `job`. It starts from the stored draft and saves it on every change. */
export function useOutcomeForm(job, onQueued) {
  const dispatch = useDispatch();
  const store = useStore();
  const [initialDraft] = useState(
    () => selectOutcomeDraft(store.getState(), job.id) ?? createDraft(job),
  );
  const [saveError, setSaveError] = useState(null);
  const [savedPhotos, setSavedPhotos] = useState(initialDraft.values.photos);

  const form = useForm({
    schema: outcomeFormSchema,
    initialValues: initialDraft.values,
    onSubmit: values =>
      dispatch(queueOutcome({ ...initialDraft, values })).then(
        onQueued,
        showErrorToast,
      ),
  });

  const saveDraft = useCallback(async () => {
    await dispatch(saveOutcomeDraft({ ...initialDraft, values: form.values }));
    setSavedPhotos(form.values.photos);
  }, [dispatch, initialDraft, form.values]);

  useEffect(() => {
    if (form.dirty || selectOutcomeDraft(store.getState(), job.id)) {
      saveDraft().then(() => setSaveError(null), setSaveError);
    }
  }, [form.dirty, job.id, saveDraft, store]);

  const addPhoto = photo =>
    form.updateFieldValue('photos', photos => [...photos, photo]);

  // A photo on the screen must survive a kill, unless the form says that saving failed.
  const visiblePhotos = form.values.photos.filter(
    photo => saveError || savedPhotos.some(({ id }) => id === photo.id),
  );

  return {
    form,
    visiblePhotos,
    addPhoto,
    saveDraft,
    saveError,
    restoredAt: initialDraft.updatedAt,
  };
}
