import { useNavigation } from '@react-navigation/native';
import ButtonRow from '../../../../components/ButtonRow';
import Header from '../../../../components/Header';
import SaveIndicator from '../../../../components/SaveIndicator';
import Screen from '../../../../components/Screen';
import StepProgress from '../../../../components/StepProgress';
import { useIsDoubleTapWindow } from '../../../../hooks/useIsDoubleTapWindow';
import { joinDetails } from '../../../../utils/formatText';
import { showErrorToast } from '../../../../utils/toasts';
import { formatAddress } from '../../formatSites';
import { useWizard } from '../WizardContext';

const TITLES = [
  'Site',
  'Panel schedule',
  'Circuit mapping',
  'Equipment capture',
  'Review and handoff',
];
const LABELS = ['Site', 'Panel', 'Sensors', 'Equipment', 'Handoff'];
const REVISION_TITLES = [...TITLES.slice(0, -1), 'Edit site'];
const REVISION_LABELS = [...LABELS.slice(0, -1), 'Review'];

/** A step's header and footer. `onStepSelect` replaces `goToStep`, and `primaryButton` replaces Next. */
const StepScreen = ({ primaryButton, onStepSelect, children }) => {
  const navigation = useNavigation();
  const { draft, isRevision, stepIndex, saveError, goToStep } = useWizard();
  // The previous step's buttons were at the same position.
  const disabled = useIsDoubleTapWindow(stepIndex, { startsOnMount: true });
  const selectStep = index =>
    (onStepSelect ?? goToStep)(index).catch(showErrorToast);

  const header = (
    <>
      <Header
        title={(isRevision ? REVISION_TITLES : TITLES)[stepIndex]}
        subtitle={joinDetails(
          isRevision ? 'Editing' : `Step ${stepIndex + 1} of ${TITLES.length}`,
          formatAddress(draft.details.address),
        )}
        trailing={
          (draft.updatedAt || saveError) && (
            <SaveIndicator hasFailed={saveError !== null} />
          )
        }
        onClose={navigation.goBack}
      />
      <StepProgress
        labels={isRevision ? REVISION_LABELS : LABELS}
        currentIndex={stepIndex}
        onSelect={selectStep}
      />
    </>
  );

  const footer = (
    <ButtonRow
      secondary={
        stepIndex > 0 && {
          label: 'Back',
          disabled,
          onPress: () => selectStep(stepIndex - 1),
        }
      }
      primary={{
        label: 'Next',
        disabled,
        onPress: () => selectStep(stepIndex + 1),
        ...primaryButton,
      }}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      {children}
    </Screen>
  );
};

export default StepScreen;
