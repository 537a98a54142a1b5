import { useRef } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { signInFormSchema } from '../../domain/accounts';
import { useForm } from '../../hooks/useForm';
import { signIn } from '../../store/auth';
import { selectLastSignOut } from '../../store/session';
import { formatCount } from '../../utils/formatNumbers';
import AuthLayout from './components/AuthLayout';
import AuthLink from './components/AuthLink';
import EmailField from './components/EmailField';
import PasswordField from './components/PasswordField';

const SignInScreen = ({ navigation, route }) => {
  const dispatch = useDispatch();
  const lastSignOut = useSelector(selectLastSignOut);
  const passwordFieldRef = useRef(null);

  const form = useForm({
    schema: signInFormSchema,
    initialValues: { email: route.params?.email ?? '', password: '' },
    onSubmit: credentials => dispatch(signIn(credentials)),
  });
  const { email } = form.values;

  return (
    <AuthLayout
      form={form}
      title={lastSignOut?.wasExpired ? 'You were signed out' : 'Welcome back'}
      detail="Sign in with your e-mail and password."
    >
      {lastSignOut?.unsentCount > 0 && (
        <Notice
          tone="warning"
          icon="cloud-upload-outline"
          title={`${formatCount(lastSignOut.unsentCount, 'unsent change')} saved on this phone`}
          detail="Sign in to the same account to send your work."
        />
      )}
      <EmailField nextFieldRef={passwordFieldRef} />
      <PasswordField
        ref={passwordFieldRef}
        label="Password"
        autoComplete="current-password"
        onSubmitEditing={form.submitForm}
      />
      <Button
        label="Sign in"
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      <View>
        <AuthLink
          question="Forgot your password?"
          label="Reset it"
          onPress={() => navigation.navigate('ForgotPassword', { email })}
        />
        <AuthLink
          question="New to Inrush?"
          label="Use an invite code"
          onPress={() => navigation.replace('Invitation', { email })}
        />
      </View>
    </AuthLayout>
  );
};

export default SignInScreen;
