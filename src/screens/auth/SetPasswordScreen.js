import { useDispatch } from 'react-redux';
import Button from '../../components/Button';
import {
  MIN_PASSWORD_LENGTH,
  newPasswordFormSchema,
} from '../../domain/accounts';
import { useForm } from '../../hooks/useForm';
import { redeemInvitation } from '../../store/auth';
import AuthLayout from './components/AuthLayout';
import PasswordField from './components/PasswordField';

const SetPasswordScreen = ({ navigation, route }) => {
  const dispatch = useDispatch();
  const { email, code } = route.params;

  const form = useForm({
    schema: newPasswordFormSchema,
    initialValues: { password: '' },
    onSubmit: ({ password }) =>
      dispatch(redeemInvitation({ email, code, password })),
  });

  return (
    <AuthLayout
      form={form}
      title="Set a password"
      detail={`You'll use it to sign in as ${email}.`}
      onBack={navigation.goBack}
    >
      <PasswordField
        autoFocus
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
        autoComplete="new-password"
        onSubmitEditing={form.submitForm}
      />
      <Button
        label="Set password"
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </AuthLayout>
  );
};

export default SetPasswordScreen;
