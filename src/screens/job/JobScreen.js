import { useSelector } from 'react-redux';
import Card from '../../components/Card';
import LoadingScreen from '../../components/LoadingScreen';
import LoadingState from '../../components/LoadingState';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import OutcomeDetails from '../../containers/OutcomeDetails';
import SiteCard from '../../containers/SiteCard';
import { hasDetail, isInQueue, isOverdueOffer } from '../../domain/dispatches';
import { useClockValue } from '../../hooks/useClockValue';
import { useRequest } from '../../hooks/useRequest';
import { fetchJob, selectJob } from '../../store/dispatches';
import { selectUser } from '../../store/session';
import { formatShortMoney } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';
import { formatRecentTime } from '../../utils/formatTime';
import EarlierWork from './components/EarlierWork';
import EquipmentCard from './components/EquipmentCard';
import EvidenceCard from './components/EvidenceCard';
import JobActions from './components/JobActions';
import JobHeader from './components/JobHeader';
import JobStatusNotice from './components/JobStatusNotice';
import UnsentNotice from './components/UnsentNotice';

const TRAVEL_STATES = ['accepted', 'en_route'];

/** Returns the cached dispatch. An offer turns expired on time, without a request. */
function useJob(dispatchId) {
  const job = useSelector(state => selectJob(state, dispatchId));
  const isOverdue = useClockValue(
    now => job !== undefined && isOverdueOffer(job, now),
  );
  return isOverdue ? { ...job, state: 'expired' } : job;
}

const JobDetails = ({ job, isSiteFirst }) => (
  <>
    {job.outcome && (
      <Section
        title="Your outcome"
        detail={joinDetails(
          formatRecentTime(job.completedAt),
          formatShortMoney(job.payoutCents),
        )}
      >
        <Card>
          <OutcomeDetails outcome={job.outcome} />
        </Card>
      </Section>
    )}
    {isSiteFirst && <SiteCard site={job.site} />}
    <EvidenceCard job={job} />
    {!isSiteFirst && (
      <Section title="Site">
        <SiteCard site={job.site} />
      </Section>
    )}
    <Section title="Equipment">
      <EquipmentCard job={job} />
    </Section>
    {job.previousOutcomes.length > 0 && (
      <EarlierWork outcomes={job.previousOutcomes} />
    )}
  </>
);

/** A job that is not cached yet, or no longer is. Its own request finds out which. */
const UncachedJob = ({ dispatchId }) => {
  const request = useRequest(fetchJob, dispatchId);

  return <LoadingScreen title="Job" request={request} />;
};

const CachedJob = ({ job }) => {
  const user = useSelector(selectUser);
  const request = useRequest(fetchJob, job.id);
  const isActionable = user.role === 'technician' && isInQueue(job, user);

  return (
    <Screen
      header={<JobHeader job={job} isActionable={isActionable} />}
      footer={isActionable && <JobActions job={job} />}
    >
      {/* The key scrolls back to the top, where each new state puts what matters next. */}
      <ScrollContent key={job.state} request={request}>
        <UnsentNotice
          job={job}
          request={hasDetail(job) ? request : undefined}
        />
        <JobStatusNotice job={job} />
        {hasDetail(job) ? (
          <JobDetails
            job={job}
            isSiteFirst={isActionable && TRAVEL_STATES.includes(job.state)}
          />
        ) : (
          <LoadingState request={request} hasBody />
        )}
      </ScrollContent>
    </Screen>
  );
};

const JobScreen = ({ route }) => {
  const { dispatchId } = route.params;
  const job = useJob(dispatchId);

  return job ? (
    <CachedJob job={job} />
  ) : (
    <UncachedJob dispatchId={dispatchId} />
  );
};

export default JobScreen;
