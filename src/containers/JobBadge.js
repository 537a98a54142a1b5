import DispatchStateBadge from '../components/DispatchStateBadge';
import Countdown from './Countdown';

const JobBadge = ({ job }) =>
  job.state === 'offered' ? (
    <Countdown job={job} />
  ) : (
    <DispatchStateBadge state={job.state} />
  );

export default JobBadge;
