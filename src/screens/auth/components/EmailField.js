import FormTextField from '../../../components/form/FormTextField';

const EmailField = ({ nextFieldRef }) => (
  <FormTextField
    name="email"
    label="E-mail"
    inputMode="email"
    autoCapitalize="none"
    autoCorrect={false}
    autoComplete="username"
    nextFieldRef={nextFieldRef}
  />
);

export default EmailField;
