import { useNavigation } from '@react-navigation/native';
import DispatchStateBadge from '../../../components/DispatchStateBadge';
import ListRow from '../../../components/ListRow';
import { formatInteger } from '../../../utils/formatNumbers';
import { joinDetails } from '../../../utils/formatText';
import {
  formatMinutesAndSeconds,
  formatShortDate,
} from '../../../utils/formatTime';

function describeTimings({
  state,
  declineReason,
  acceptSeconds,
  arrivalSeconds,
}) {
  if (state === 'expired') {
    return 'No answer in 15 min';
  }
  if (state === 'declined') {
    return declineReason;
  }
  return joinDetails(
    `Accept ${formatMinutesAndSeconds(acceptSeconds)}`,
    `arrival ${formatInteger(arrivalSeconds / 60)} min`,
  );
}

const PastJobRow = ({ job }) => {
  const navigation = useNavigation();

  return (
    <ListRow
      title={joinDetails(job.circuitLabel, formatShortDate(job.offeredAt))}
      subtitle={describeTimings(job)}
      trailing={<DispatchStateBadge state={job.state} />}
      onPress={() => navigation.navigate('Job', { dispatchId: job.id })}
    />
  );
};

export default PastJobRow;
