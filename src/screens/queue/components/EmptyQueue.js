import EmptyState from '../../../components/EmptyState';
import Text from '../../../components/Text';
import { TRADE_LABELS } from '../../../domain/labels';
import { useClockValue } from '../../../hooks/useClockValue';
import { formatAge } from '../../../utils/formatTime';

const EmptyQueue = ({ trade, fetchedAt }) => {
  const age = useClockValue(now => formatAge(fetchedAt, now));
  const subject = trade ? `${TRADE_LABELS[trade]} jobs` : 'Jobs';

  return (
    <EmptyState
      title="No dispatches right now"
      detail={`${subject} appear here as soon as a monitored circuit changes.`}
    >
      <Text variant="caption" color="textMuted">{`Updated ${age}`}</Text>
    </EmptyState>
  );
};

export default EmptyQueue;
