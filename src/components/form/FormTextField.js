import { useFormField } from '../../hooks/useForm';
import TextField from '../TextField';
import FormField from './FormField';

function getNextFieldProps(nextFieldRef) {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => nextFieldRef.current.focus(),
  };
}

/** With `nextFieldRef`, the return key moves the focus to that field. */
const FormTextField = ({
  name,
  label,
  hint,
  hasError,
  nextFieldRef,
  ...inputProps
}) => {
  const { value, error, setValue } = useFormField(name);

  return (
    <FormField name={name} label={label} hint={hint}>
      <TextField
        label={label}
        value={value}
        onChangeText={setValue}
        hasError={hasError || Boolean(error)}
        {...(nextFieldRef && getNextFieldProps(nextFieldRef))}
        {...inputProps}
      />
    </FormField>
  );
};

export default FormTextField;
