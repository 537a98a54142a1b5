import { FormikProvider } from 'formik';
import { useRef, useState } from 'react';
import ButtonRow from '../../../../components/ButtonRow';
import DiscardSheet from '../../../../components/DiscardSheet';
import ErrorNotice from '../../../../components/ErrorNotice';
import Sheet from '../../../../components/Sheet';
import { useChangeEffect } from '../../../../hooks/useChangeEffect';
import { useIsDoubleTapWindow } from '../../../../hooks/useIsDoubleTapWindow';
import { useWizard } from '../WizardContext';

/**
 * The sheet around a `form` from `useEditorForm`. It asks before discarding input. With
 * `continueLabel`, the main button saves and moves on. While `isBusy`, neither button acts.
 */
const EditorSheet = ({
  form,
  saveLabel,
  continueLabel,
  isBusy = false,
  children,
  ...sheetProps
}) => {
  const { editor, autosaveDraft, setEditor } = useWizard();
  const scrollViewRef = useRef(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  // Otherwise the second tap of a double tap would also save the next circuit.
  const hasJustContinued = useIsDoubleTapWindow(editor);
  const disabled = isBusy || (hasJustContinued && !form.dirty);

  // Each sheet starts with its required fields, so the top has a submit's error or the next circuit.
  useChangeEffect(form.submitCount, () =>
    scrollViewRef.current?.scrollTo({ y: 0, animated: false }),
  );

  const handleRequestClose = () => {
    const needsConfirmation = form.hasUnsavedInput || isBusy;
    setIsConfirmingDiscard(needsConfirmation);
    return !needsConfirmation;
  };

  const discardInput = async () => {
    await autosaveDraft(draft => ({ ...draft, editor: null }));
    setEditor(null);
  };

  const saveButton = { disabled, onPress: form.submitAndClose };
  const continueButton = {
    disabled,
    label: continueLabel,
    onPress: form.submitAndContinue,
  };

  const footer = (
    <>
      {form.submitError && <ErrorNotice code={form.submitError.code} />}
      {continueLabel ? (
        <ButtonRow
          secondary={{ ...saveButton, label: 'Save' }}
          primary={continueButton}
        />
      ) : (
        <ButtonRow primary={{ ...saveButton, label: saveLabel }} />
      )}
    </>
  );

  return (
    <Sheet
      footer={footer}
      scrollViewRef={scrollViewRef}
      {...sheetProps}
      onRequestClose={handleRequestClose}
      onClose={() => setEditor(null)}
    >
      <FormikProvider value={form}>{children}</FormikProvider>
      {/* On iOS, a modal opens over a sheet only when it is rendered inside it. */}
      {isConfirmingDiscard && (
        <DiscardSheet
          onConfirm={discardInput}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Sheet>
  );
};

export default EditorSheet;
