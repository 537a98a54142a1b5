import { FormikProvider } from 'formik';
import { StyleSheet, View } from 'react-native';
import ButtonRow from '../../../components/ButtonRow';
import ErrorNotice from '../../../components/ErrorNotice';
import FormField from '../../../components/form/FormField';
import FormTextField from '../../../components/form/FormTextField';
import Icon from '../../../components/Icon';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {
  DECLINE_REASONS,
  declineFormSchema,
  OTHER_REASON,
} from '../../../domain/decline';
import { useForm } from '../../../hooks/useForm';
import { sizes, spacing } from '../../../theme';

const ReasonOption = ({ label, isSelected, onPress }) => (
  <Touchable
    role="radio"
    aria-checked={isSelected}
    onPress={onPress}
    style={styles.option}
  >
    <Icon
      name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
      size={24}
      color={isSelected ? 'primary' : 'textMuted'}
    />
    <Text
      variant={isSelected ? 'bodyStrong' : 'body'}
      style={styles.optionLabel}
    >
      {label}
    </Text>
  </Touchable>
);

/** Stays mounted while closed, so that a typed reason survives dismissing the sheet. */
const DeclineSheet = ({ isOpen, onDecline, onClose }) => {
  const form = useForm({
    schema: declineFormSchema,
    initialValues: { choice: null, otherReason: '' },
    onSubmit: onDecline,
  });

  if (!isOpen) {
    return null;
  }
  return (
    <Sheet
      title="Why are you declining?"
      detail="The job goes to another partner company."
      onClose={onClose}
    >
      <FormikProvider value={form}>
        <FormField name="choice">
          <View role="radiogroup" aria-label="Reason">
            {DECLINE_REASONS.map(reason => (
              <ReasonOption
                key={reason}
                label={reason}
                isSelected={reason === form.values.choice}
                onPress={() => form.setFieldValue('choice', reason)}
              />
            ))}
          </View>
        </FormField>
        {form.values.choice === OTHER_REASON && (
          <FormTextField
            autoFocus
            name="otherReason"
            label="Your reason"
            enterKeyHint="done"
          />
        )}
        {form.submitError && <ErrorNotice code={form.submitError.code} />}
        <ButtonRow
          isEvenlySplit
          secondary={{ label: 'Keep offer', onPress: onClose }}
          primary={{
            label: 'Decline job',
            variant: 'danger',
            onPress: form.submitForm,
          }}
        />
      </FormikProvider>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  optionLabel: { flex: 1 },
});

export default DeclineSheet;
