import { StyleSheet, View } from 'react-native';
import FormField from '../../../components/form/FormField';
import RowGroup from '../../../components/RowGroup';
import SegmentedControl from '../../../components/SegmentedControl';
import SwitchRow from '../../../components/SwitchRow';
import Text from '../../../components/Text';
import { useFormField } from '../../../hooks/useForm';
import { spacing } from '../../../theme';

const FIXED_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

const ResultFields = () => {
  const fixed = useFormField('fixed');
  const followUp = useFormField('followUp');

  return (
    <RowGroup>
      <FormField name="fixed" style={styles.field}>
        <View style={styles.row}>
          <Text variant="bodyStrong">Is it fixed?</Text>
          <SegmentedControl
            label="Is it fixed?"
            options={FIXED_OPTIONS}
            value={fixed.value}
            onChange={fixed.setValue}
          />
        </View>
      </FormField>
      <SwitchRow
        title="Follow-up needed"
        subtitle="Another visit is required"
        value={followUp.value}
        onValueChange={followUp.setValue}
      />
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  field: { paddingVertical: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});

export default ResultFields;
