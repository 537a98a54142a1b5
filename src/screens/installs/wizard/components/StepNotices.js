import ErrorNotice from '../../../../components/ErrorNotice';
import Notice from '../../../../components/Notice';
import { formatRecentTime } from '../../../../utils/formatTime';
import RejectionNotice from '../../components/RejectionNotice';
import { useWizard } from '../WizardContext';

/** What every step shows first: a failed save, a refused write, or that the draft was resumed. */
const StepNotices = () => {
  const { draft, isRevision, restoredAt, saveError } = useWizard();

  return (
    <>
      {saveError && <ErrorNotice code={saveError.code} />}
      <RejectionNotice siteId={draft.id}>
        {restoredAt && !isRevision && (
          <Notice
            icon="history"
            title="Resumed where you left off"
            detail={`Last saved ${formatRecentTime(restoredAt)}`}
          />
        )}
      </RejectionNotice>
    </>
  );
};

export default StepNotices;
