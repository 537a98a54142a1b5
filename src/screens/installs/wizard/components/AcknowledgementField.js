import { StyleSheet } from 'react-native';
import Card from '../../../../components/Card';
import FormField from '../../../../components/form/FormField';
import Icon from '../../../../components/Icon';
import Text from '../../../../components/Text';
import { useFormField } from '../../../../hooks/useForm';

const AcknowledgementField = ({ customerFirstName }) => {
  const { value, setValue } = useFormField('isAcknowledged');

  return (
    <FormField name="isAcknowledged">
      <Card
        role="checkbox"
        aria-checked={value}
        onPress={() => setValue(!value)}
        style={styles.card}
      >
        <Icon
          name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={value ? 'primary' : 'textMuted'}
          size={26}
        />
        <Text style={styles.text}>
          {`${customerFirstName.trim()} has seen the monitor and knows a partner may be sent when a circuit changes.`}
        </Text>
      </Card>
    </FormField>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  text: { flex: 1 },
});

export default AcknowledgementField;
