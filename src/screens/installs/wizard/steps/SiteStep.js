import { useRef } from 'react';
import FormContent from '../../../../components/form/FormContent';
import FormTextField from '../../../../components/form/FormTextField';
import Section from '../../../../components/Section';
import { siteDetailsSchema } from '../../../../domain/siteDetails';
import { editDraft } from '../../../../domain/siteDrafts';
import { useChangeEffect } from '../../../../hooks/useChangeEffect';
import { useForm } from '../../../../hooks/useForm';
import { showErrorToast } from '../../../../utils/toasts';
import DiscardButton from '../components/DiscardButton';
import FieldRow from '../components/FieldRow';
import PinField from '../components/PinField';
import StepNotices from '../components/StepNotices';
import StepScreen from '../components/StepScreen';
import { useWizard } from '../WizardContext';

// Autofill would offer the electrician's own name and address.
const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
};

const SiteStep = () => {
  const { draft, saveDraft, autosaveDraft, goToStep } = useWizard();
  const localityFieldRef = useRef(null);
  const customerFieldRef = useRef(null);
  const selectedStepIndexRef = useRef(null);

  const applyDetails = latestDraft =>
    editDraft(latestDraft, { details: form.values });

  const form = useForm({
    schema: siteDetailsSchema,
    initialValues: draft.details,
    // Saves again, because the last autosave can have failed.
    onSubmit: () =>
      saveDraft(applyDetails)
        .then(() => goToStep(selectedStepIndexRef.current))
        .catch(showErrorToast),
  });

  useChangeEffect(form.values, () => autosaveDraft(applyDetails));

  const handleStepSelect = stepIndex => {
    selectedStepIndexRef.current = stepIndex;
    return form.submitForm();
  };

  return (
    <StepScreen onStepSelect={handleStepSelect}>
      <FormContent form={form}>
        <StepNotices />
        <FormTextField
          name="address"
          label="Street address"
          nextFieldRef={localityFieldRef}
          {...NAME_INPUT_PROPS}
        />
        <FieldRow>
          <FormTextField
            ref={localityFieldRef}
            name="locality"
            label="Town"
            nextFieldRef={customerFieldRef}
            {...NAME_INPUT_PROPS}
          />
          <FormTextField
            ref={customerFieldRef}
            name="customerFirstName"
            label="Customer first name"
            enterKeyHint="done"
            {...NAME_INPUT_PROPS}
          />
        </FieldRow>
        <FormTextField
          multiline
          name="accessNotes"
          label="Access notes"
          hint="Optional"
          placeholder="Gate code, pets, where the panel is. Partners see this on their jobs."
        />
        <Section title="Map pin">
          <PinField />
        </Section>
        <DiscardButton />
      </FormContent>
    </StepScreen>
  );
};

export default SiteStep;
