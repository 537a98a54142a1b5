import { useSelector } from 'react-redux';
import Notice from '../../../components/Notice';
import { isAnsweredByOther } from '../../../domain/dispatches';
import { getErrorMessage } from '../../../domain/errorMessages';
import { selectHasOutcomeDraft } from '../../../store/jobActions';
import { selectUser } from '../../../store/session';
import { joinDetails } from '../../../utils/formatText';

function getNoticeProps(job, user, hasDraft) {
  if (job.state === 'cancelled') {
    const detail = hasDraft
      ? 'Your notes and photos are kept in Sync status.'
      : 'No visit is needed.';
    return {
      ...getErrorMessage('dispatch_cancelled'),
      tone: 'danger',
      icon: 'cancel',
      detail,
    };
  }
  if (job.state === 'expired') {
    return {
      tone: 'neutral',
      icon: 'timer-off-outline',
      title: 'The offer expired',
      detail: 'Nobody answered within 15 minutes.',
    };
  }
  if (job.state === 'declined') {
    const name = isAnsweredByOther(job, user) ? job.technicianName : 'You';
    return {
      tone: 'neutral',
      icon: 'close-circle-outline',
      title: `${name} declined this job`,
      detail: job.declineReason,
    };
  }
  if (user.role === 'hub_electrician') {
    return {
      icon: 'eye-outline',
      title: 'View only',
      detail: joinDetails(job.companyName, job.technicianName),
    };
  }
  if (isAnsweredByOther(job, user)) {
    return {
      icon: 'account-check-outline',
      title: 'A teammate answered first',
      detail: `${job.technicianName} took this job.`,
    };
  }
  if (hasDraft && job.state === 'on_site') {
    return {
      icon: 'pencil-outline',
      title: 'Draft saved',
      detail: 'Tap Record outcome to finish it.',
    };
  }
  return null;
}

/** Says how a job ended, or why the user cannot act on it. */
const JobStatusNotice = ({ job }) => {
  const user = useSelector(selectUser);
  const hasDraft = useSelector(state => selectHasOutcomeDraft(state, job.id));
  const noticeProps = getNoticeProps(job, user, hasDraft);

  return noticeProps && <Notice {...noticeProps} />;
};

export default JobStatusNotice;
