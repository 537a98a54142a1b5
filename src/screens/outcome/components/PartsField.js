import { useState } from 'react';
import { TextInput, View } from 'react-native';
import FormField from '../../../components/form/FormField';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Text from '../../../components/Text';
import { MAX_PART_COUNT, MAX_PART_QUANTITY } from '../../../domain/outcomes';
import { useFormField } from '../../../hooks/useForm';
import {
  makeStyles,
  sizes,
  spacing,
  typography,
  useColors,
} from '../../../theme';

const PartRow = ({ index, isNew, onRemove }) => {
  const styles = useStyles();
  const colors = useColors();
  const name = useFormField(`parts.${index}.name`);
  const quantity = useFormField(`parts.${index}.qty`);
  const label = name.value || `part ${index + 1}`;

  return (
    <FormField name={`parts.${index}.name`} style={styles.field}>
      <View style={styles.row}>
        <TextInput
          aria-label={`Part ${index + 1} name`}
          autoFocus={isNew}
          placeholder="Part name"
          placeholderTextColor={colors.textMuted}
          enterKeyHint="done"
          value={name.value}
          onChangeText={name.setValue}
          style={styles.name}
        />
        <View style={styles.stepper}>
          {quantity.value > 1 ? (
            <IconButton
              icon="minus"
              label={`One less ${label}`}
              onPress={() => quantity.setValue(quantity.value - 1)}
              style={styles.stepButton}
            />
          ) : (
            <IconButton
              icon="trash-can-outline"
              label={`Remove ${label}`}
              onPress={onRemove}
              style={styles.stepButton}
            />
          )}
          <Text variant="title" isTabular style={styles.quantity}>
            {quantity.value}
          </Text>
          <IconButton
            icon="plus"
            label={`One more ${label}`}
            onPress={() =>
              quantity.setValue(Math.min(quantity.value + 1, MAX_PART_QUANTITY))
            }
            style={styles.stepButton}
          />
        </View>
      </View>
    </FormField>
  );
};

const PartsField = () => {
  const { value: parts, setValue: setParts } = useFormField('parts');
  const [newPartIndex, setNewPartIndex] = useState(null);

  const addPart = () => {
    setNewPartIndex(parts.length);
    setParts([...parts, { name: '', qty: 1 }]);
  };

  return (
    <RowGroup>
      {parts.map((part, index) => (
        <PartRow
          key={index}
          index={index}
          isNew={index === newPartIndex}
          onRemove={() =>
            setParts(parts.filter(otherPart => otherPart !== part))
          }
        />
      ))}
      {parts.length < MAX_PART_COUNT && (
        <ListRow
          leading={<Icon name="plus" size={22} color="primary" />}
          title="Add part"
          titleColor="primary"
          onPress={addPart}
        />
      )}
    </RowGroup>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  field: { paddingVertical: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  name: {
    flexGrow: 1,
    flexBasis: 150,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    marginRight: spacing.sm,
    padding: 0,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.text,
  },
  stepButton: { backgroundColor: colors.primaryTint },
  quantity: { minWidth: 34, textAlign: 'center' },
}));

export default PartsField;
