import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import { TRANSITION_LABELS } from '../../../domain/labels';
import { queueTransition } from '../../../store/jobActions';
import { TRANSITION_ICONS } from '../../../theme';
import { showToast } from '../../../utils/toasts';
import DeclineSheet from './DeclineSheet';

const DOUBLE_TAP_INTERVAL_MS = 500;
const NEXT_ACTIONS = {
  offered: 'accept',
  accepted: 'en_route',
  en_route: 'arrived',
};

/** Each state's button appears where the previous one was, so a double tap's second tap must miss it. */
function useIsStateNew(state) {
  const [settledState, setSettledState] = useState(state);

  useEffect(() => {
    const timer = setTimeout(
      () => setSettledState(state),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [state]);

  return state !== settledState;
}

const JobActions = ({ job }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isStateNew = useIsStateNew(job.state);
  const [isDeclining, setIsDeclining] = useState(false);
  const action = NEXT_ACTIONS[job.state];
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
