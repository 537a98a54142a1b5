import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import { NEXT_ACTIONS_BY_STATE } from '../../../domain/dispatches';
import { TRANSITION_LABELS } from '../../../domain/labels';
import { useIsDoubleTapWindow } from '../../../hooks/useIsDoubleTapWindow';
import { queueTransition } from '../../../store/jobActions';
import { TRANSITION_ICONS } from '../../../theme';
import { showToast } from '../../../utils/toasts';
import DeclineSheet from './DeclineSheet';

const DOUBLE_TAP_INTERVAL_MS = 500;

const JobActions = ({ job }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  // Each state's button appears at the position of the previous one.
  const isStateNew = useIsDoubleTapWindow(job.state, {
    durationMs: DOUBLE_TAP_INTERVAL_MS,
  });
  const [isDeclining, setIsDeclining] = useState(false);
  const action = NEXT_ACTIONS_BY_STATE[job.state];
  const isOffer = job.state === 'offered';

  const handleDecline = async reason => {
    await dispatch(queueTransition(job.id, { action: 'decline', reason }));
    navigation.goBack();
    showToast({
      title: 'Job declined',
      detail: job.slot.label,
      tone: 'neutral',
      icon: 'close',
    });
  };

  if (job.state === 'on_site') {
    return (
      <Button
        icon="clipboard-edit-outline"
        label="Record outcome"
        disabled={isStateNew}
        onPress={() => navigation.navigate('Outcome', { dispatchId: job.id })}
      />
    );
  }

  return (
    <>
      <ButtonRow
        secondary={
          isOffer && { label: 'Decline', onPress: () => setIsDeclining(true) }
        }
        primary={{
          label: TRANSITION_LABELS[action],
          icon: TRANSITION_ICONS[action],
          disabled: isStateNew,
          onPress: () => dispatch(queueTransition(job.id, { action })),
        }}
      />
      {isOffer && (
        <DeclineSheet
          isOpen={isDeclining}
          onDecline={handleDecline}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </>
  );
};

export default JobActions;
