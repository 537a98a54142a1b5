import { StyleSheet, View } from 'react-native';
import { useFormField } from '../../hooks/useForm';
import { spacing } from '../../theme';
import Chip from '../Chip';
import FormField from './FormField';

/** A single choice among `labelsByValue`. `groupLabel` is read aloud; `label` is also shown. */
const FormChips = ({ name, label, groupLabel = label, labelsByValue }) => {
  const field = useFormField(name);

  return (
    <FormField name={name} label={label}>
      <View role="radiogroup" aria-label={groupLabel} style={styles.chips}>
        {Object.entries(labelsByValue).map(([value, chipLabel]) => (
          <Chip
            key={value}
            label={chipLabel}
            icon={value === field.value ? 'check' : undefined}
            isSelected={value === field.value}
            onPress={() => field.setValue(value)}
          />
        ))}
      </View>
    </FormField>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

export default FormChips;
