import { useNavigation } from '@react-navigation/native';
import Header from '../../../components/Header';
import StepProgress from '../../../components/StepProgress';
import JobBadge from '../../../containers/JobBadge';
import { PROGRESS_STATES } from '../../../domain/dispatches';
import { TRADE_LABELS } from '../../../domain/labels';
import { useDistance } from '../../../hooks/useDistance';
import { formatShortMoney } from '../../../utils/formatNumbers';
import { joinDetails } from '../../../utils/formatText';
import { formatRecentTime } from '../../../utils/formatTime';

const STEP_LABELS = ['Accepted', 'En route', 'On site', 'Outcome'];

const JobHeader = ({ job, isActionable }) => {
  const navigation = useNavigation();
  const distance = useDistance(job.site);
  const headerProps = { title: job.slot.label, onBack: navigation.goBack };

  if (!isActionable) {
    return (
      <Header
        {...headerProps}
        subtitle={joinDetails(TRADE_LABELS[job.trade], job.site.locality)}
        trailing={<JobBadge job={job} />}
      />
    );
  }

  const payout = `Pays ${formatShortMoney(job.payoutCents)}`;
  if (job.state === 'offered') {
    return (
      <Header
        {...headerProps}
        subtitle={joinDetails(payout, distance && `${distance} away`)}
        trailing={<JobBadge job={job} />}
      />
    );
  }
  return (
    <>
      <Header
        {...headerProps}
        subtitle={joinDetails(
          payout,
          job.acceptedAt && `accepted ${formatRecentTime(job.acceptedAt)}`,
        )}
      />
      <StepProgress
        labels={STEP_LABELS}
        currentIndex={PROGRESS_STATES.indexOf(job.state)}
      />
    </>
  );
};

export default JobHeader;
