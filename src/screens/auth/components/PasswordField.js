import { useState } from 'react';
import FormTextField from '../../../components/form/FormTextField';
import IconButton from '../../../components/IconButton';

const PasswordField = props => {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormTextField
      name="password"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          color="textMuted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
};

export default PasswordField;
