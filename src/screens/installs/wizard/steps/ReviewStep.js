import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import FormContent from '../../../../components/form/FormContent';
import FormField from '../../../../components/form/FormField';
import Section from '../../../../components/Section';
import Text from '../../../../components/Text';
import ConnectionBanner from '../../../../containers/ConnectionBanner';
import { isReadyForHandoff } from '../../../../domain/circuits';
import { createReviewFormSchema } from '../../../../domain/handoff';
import { hasConflict, hasUnqueuedEdits } from '../../../../domain/sites';
import { useChangeEffect } from '../../../../hooks/useChangeEffect';
import { useForm } from '../../../../hooks/useForm';
import { queueHandoff, queueSiteSave } from '../../../../store/siteActions';
import { showErrorToast } from '../../../../utils/toasts';
import AcknowledgementField from '../components/AcknowledgementField';
import Checklist from '../components/Checklist';
import DiscardButton from '../components/DiscardButton';
import HandoffProblems from '../components/HandoffProblems';
import StepNotices from '../components/StepNotices';
import StepScreen from '../components/StepScreen';
import { useWizard } from '../WizardContext';

const ReviewStep = () => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { draft, records, isRevision, autosaveDraft } = useWizard();
  const { id: siteId, details, panels, isAcknowledged } = draft;
  const isInConflict = hasConflict(records);

  const queueSite = () =>
    dispatch(
      isRevision ? queueSiteSave(siteId, { isRevision }) : queueHandoff(draft),
    ).then(() => navigation.popTo('Site', { siteId }), showErrorToast);

  const form = useForm({
    schema: createReviewFormSchema({ panels, isRevision, isInConflict }),
    initialValues: { isAcknowledged },
    onSubmit: queueSite,
  });

  useChangeEffect(form.values, values =>
    autosaveDraft(latestDraft => ({ ...latestDraft, ...values })),
  );

  return (
    <StepScreen
      primaryButton={{
        label: isRevision ? 'Save revision' : 'Hand off',
        onPress: form.submitForm,
      }}
    >
      <FormContent form={form}>
        {isInConflict ? (
          <FormField name="version">
            <StepNotices />
          </FormField>
        ) : (
          <StepNotices />
        )}
        {isReadyForHandoff(panels) ? (
          <ConnectionBanner />
        ) : (
          <HandoffProblems
            title={isRevision ? "Can't save yet" : "Can't hand off yet"}
          />
        )}
        <Section title="Checklist">
          <Checklist />
        </Section>
        {isRevision ? (
          <Text color="textMuted">
            {hasUnqueuedEdits(records)
              ? 'Saving sends all your edits as one revision. Earlier jobs keep each circuit as it was.'
              : 'Nothing is changed yet. Tap the part you want to edit.'}
          </Text>
        ) : (
          <AcknowledgementField customerFirstName={details.customerFirstName} />
        )}
        {isRevision && <DiscardButton />}
      </FormContent>
    </StepScreen>
  );
};

export default ReviewStep;
