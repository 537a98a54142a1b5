import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormField } from '../../hooks/useForm';
import { spacing } from '../../theme';
import IconLabel from '../IconLabel';
import Text from '../Text';
import { FieldViewsContext } from './FieldViewsContext';

/** Puts an optional `label` and `hint` above a control, and the error of the field `name` below it. */
const FormField = ({ name, label, hint, style, children }) => {
  const fieldViews = useContext(FieldViewsContext);
  const { error } = useFormField(name);

  const registerView = view => {
    fieldViews?.set(name, view);
  };

  return (
    <View ref={registerView} collapsable={false} style={[styles.field, style]}>
      {label && (
        <View style={styles.labelRow}>
          <Text variant="captionStrong" color="textMuted">
            {label}
          </Text>
          <Text variant="caption" color="textMuted" isTabular>
            {hint}
          </Text>
        </View>
      )}
      {children}
      {error && (
        <IconLabel
          role="alert"
          icon="alert-circle"
          label={error}
          color="danger"
          variant="captionStrong"
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});

export default FormField;
