import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button';
import FormTextField from '../../components/form/FormTextField';
import { invitationFormSchema } from '../../domain/accounts';
import { useForm } from '../../hooks/useForm';
import { verifyInvitation } from '../../store/auth';
import AuthLayout from './components/AuthLayout';
import AuthLink from './components/AuthLink';
import EmailField from './components/EmailField';

const INVITATION_TEXT = {
  title: 'Join your company',
  detail: 'Enter the code from your invitation.',
  codeLabel: 'Invite code',
};

const RESET_TEXT = {
  title: 'Reset your password',
  detail: 'Ask your administrator for a reset code, then enter it here.',
  codeLabel: 'Reset code',
};

/** Checks an invitation code or, on the ForgotPassword route, a reset code. */
const InvitationScreen = ({ navigation, route }) => {
  const dispatch = useDispatch();
  const codeFieldRef = useRef(null);
  const isReset = route.name === 'ForgotPassword';
  const { title, detail, codeLabel } = isReset ? RESET_TEXT : INVITATION_TEXT;

  const form = useForm({
    schema: invitationFormSchema,
    initialValues: { email: route.params?.email ?? '', code: '' },
    onSubmit: async invitation => {
      await dispatch(verifyInvitation(invitation));
      navigation.navigate('SetPassword', invitation);
    },
  });

  return (
    <AuthLayout
      form={form}
      title={title}
      detail={detail}
      onBack={isReset ? navigation.goBack : undefined}
    >
      <EmailField nextFieldRef={codeFieldRef} />
      <FormTextField
        ref={codeFieldRef}
        name="code"
        label={codeLabel}
        hasError={form.submitError?.code === 'invitation_invalid'}
        placeholder="XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="one-time-code"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
        inputStyle={styles.code}
      />
      <Button
        label="Continue"
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      {!isReset && (
        <AuthLink
          question="Already have an account?"
          label="Sign in"
          onPress={() =>
            navigation.replace('SignIn', { email: form.values.email })
          }
        />
      )}
    </AuthLayout>
  );
};

const styles = StyleSheet.create({
  code: { letterSpacing: 1.5 },
});

export default InvitationScreen;
