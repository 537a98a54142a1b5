import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import ConfirmSheet from '../../components/ConfirmSheet';
import DiscardSheet from '../../components/DiscardSheet';
import ErrorNotice from '../../components/ErrorNotice';
import FormContent from '../../components/form/FormContent';
import Header from '../../components/Header';
import Notice from '../../components/Notice';
import SaveIndicator from '../../components/SaveIndicator';
import Screen from '../../components/Screen';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { usePhotoSources } from '../../hooks/usePhotoSources';
import { selectJob } from '../../store/dispatches';
import {
  deleteOutcomeDraft,
  selectHasOutcomeDraft,
} from '../../store/jobActions';
import { joinDetails } from '../../utils/formatText';
import { formatRecentTime } from '../../utils/formatTime';
import { showToast } from '../../utils/toasts';
import OutcomeFields from './components/OutcomeFields';
import { useOutcomeForm } from './useOutcomeForm';

function showPhotosPendingToast() {
  showToast({
    title: 'Still adding photos',
    detail: 'Try again in a moment.',
    tone: 'primary',
    icon: 'image-outline',
  });
}

const OutcomeScreen = ({ navigation, route }) => {
  const { dispatchId } = route.params;
  const dispatch = useDispatch();
  const job = useSelector(state => selectJob(state, dispatchId));
  const hasDraft = useSelector(state =>
    selectHasOutcomeDraft(state, dispatchId),
  );
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const { form, visiblePhotos, addPhoto, saveDraft, saveError, restoredAt } =
    useOutcomeForm(job, handleQueued);
  const photoSources = usePhotoSources(addPhoto);
  const isAddingPhotos = photoSources.pendingCount > 0;
  const leaveGuard = useLeaveGuard(saveError !== null || isAddingPhotos);

  function returnToQueue() {
    leaveGuard.allowLeaving();
    navigation.popTo('Tabs', { screen: 'Queue' });
  }

  function handleQueued() {
    returnToQueue();
    showToast({
      title: 'Outcome saved',
      detail: 'It sends by itself when you have a signal.',
      tone: 'primary',
      icon: 'cloud-upload-outline',
    });
  }

  const handleSaveDraft = async () => {
    await saveDraft();
    returnToQueue();
  };

  const handleDelete = async () => {
    await dispatch(deleteOutcomeDraft(dispatchId));
    leaveGuard.allowLeaving();
    navigation.goBack();
  };

  const header = (
    <Header
      title="Record outcome"
      subtitle={joinDetails(job.slot.label, job.site.address)}
      trailing={
        (hasDraft || saveError) && (
          <SaveIndicator hasFailed={saveError !== null} />
        )
      }
      onClose={navigation.goBack}
    />
  );

  const footer = (
    <ButtonRow
      secondary={{
        label: 'Save draft',
        onPress: isAddingPhotos ? showPhotosPendingToast : handleSaveDraft,
      }}
      primary={{
        label: 'Submit',
        onPress: isAddingPhotos ? showPhotosPendingToast : form.submitForm,
      }}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <FormContent form={form}>
        {saveError && <ErrorNotice code={saveError.code} />}
        {job.state === 'cancelled' && <ErrorNotice code="dispatch_cancelled" />}
        {restoredAt && (
          <Notice
            icon="history"
            title="Draft restored"
            detail={`Last saved ${formatRecentTime(restoredAt)}`}
          />
        )}
        <OutcomeFields
          form={form}
          visiblePhotos={visiblePhotos}
          photoSources={photoSources}
        />
        {hasDraft && (
          <Button
            variant="dangerLink"
            icon="trash-can-outline"
            label="Delete draft"
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </FormContent>
      {isConfirmingDelete && (
        <ConfirmSheet
          title="Delete this draft?"
          detail="Its notes and photos are removed from this phone. The job stays in your queue."
          cancelLabel="Keep draft"
          confirmLabel="Delete"
          onConfirm={handleDelete}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
      {leaveGuard.confirmation && <DiscardSheet {...leaveGuard.confirmation} />}
    </Screen>
  );
};

export default OutcomeScreen;
