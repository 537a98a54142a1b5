import { useFormikContext } from 'formik';
import { StyleSheet, View } from 'react-native';
import Chip from '../../../../components/Chip';
import FormField from '../../../../components/form/FormField';
import FormTextField from '../../../../components/form/FormTextField';
import SegmentedControl from '../../../../components/SegmentedControl';
import Text from '../../../../components/Text';
import TextField from '../../../../components/TextField';
import {
  applyCommonCircuit,
  COMMON_BREAKER_AMPS,
  COMMON_CIRCUITS,
} from '../../../../domain/circuitSuggestions';
import { useFormField } from '../../../../hooks/useForm';
import { spacing } from '../../../../theme';
import AmpsChips from './AmpsChips';

const POLE_OPTIONS = [
  { value: 1, label: '1-pole' },
  { value: 2, label: '2-pole' },
];

/** The slot number and the pole count share one error, because together they are the position. */
const PositionField = () => {
  const slotNumber = useFormField('slotNumber');
  const poles = useFormField('poles');

  return (
    <FormField name="slotNumber" label="Slot number">
      <View style={styles.row}>
        <TextField
          label="Slot number"
          inputMode="numeric"
          selectTextOnFocus
          value={slotNumber.value}
          hasError={Boolean(slotNumber.error)}
          onChangeText={slotNumber.setValue}
          style={styles.slotNumber}
        />
        <SegmentedControl
          label="Poles"
          options={POLE_OPTIONS}
          value={poles.value}
          onChange={poles.setValue}
          style={styles.poles}
        />
      </View>
    </FormField>
  );
};

/** On a new breaker, a common label also fills in its usual size and pole count. */
const SlotFields = ({ mainAmps, isNew }) => {
  const { values, setValues } = useFormikContext();

  const selectCircuit = circuit =>
    setValues(
      isNew
        ? applyCommonCircuit(values, circuit)
        : { ...values, label: circuit.label },
    );

  return (
    <>
      <PositionField />
      <FormTextField
        name="breakerAmps"
        label="Breaker amps"
        inputMode="numeric"
        selectTextOnFocus
      />
      <AmpsChips
        name="breakerAmps"
        ratings={COMMON_BREAKER_AMPS.filter(amps => amps <= mainAmps)}
      />
      <FormTextField
        name="label"
        label="Label"
        hint="Optional"
        enterKeyHint="done"
      />
      <View role="radiogroup" aria-label="Common labels" style={styles.row}>
        {COMMON_CIRCUITS.map(circuit => (
          <Chip
            key={circuit.label}
            label={circuit.label}
            isSelected={values.label === circuit.label}
            onPress={() => selectCircuit(circuit)}
          />
        ))}
      </View>
      <Text variant="caption" color="textMuted">
        No label means not monitored: it needs no sensor.
      </Text>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  slotNumber: { flexGrow: 1, flexBasis: 80 },
  poles: { flexGrow: 2 },
});

export default SlotFields;
