import { useFormField } from '../../hooks/useForm';
import TextField from '../TextField';
import FormField from './FormField';

const FormTextField = ({
  name,
  label,
  hint,
  hasError,
  style,
  ...inputProps
}) => {
  const { value, error, setValue } = useFormField(name);

  return (
    <FormField name={name} label={label} hint={hint} style={style}>
      <TextField
        label={label}
        value={value}
        onChangeText={setValue}
        hasError={hasError || Boolean(error)}
        {...inputProps}
      />
    </FormField>
  );
};

export default FormTextField;
