import { View } from 'react-native';
import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';

const EXPLANATIONS = {
  'Accept time': 'From when a job is offered to when you accept it.',
  'Arrival time': 'From when you accept to when you tap Arrived.',
  Median: "Your middle job. One long day doesn't drag it down.",
  'Acceptance rate':
    'Jobs you accepted, out of those you accepted, declined or missed. An offer nobody at your company answers counts as missed.',
  'Completion rate': 'Jobs you completed, out of those you accepted.',
};

const FormulaSheet = ({ onClose }) => (
  <Sheet
    title="How Pulse works"
    detail="Figures need at least 3 jobs. Cancelled jobs never count."
    onClose={onClose}
  >
    {Object.entries(EXPLANATIONS).map(([term, explanation]) => (
      <View key={term}>
        <Text variant="bodyStrong">{term}</Text>
        <Text color="textMuted">{explanation}</Text>
      </View>
    ))}
    <Button variant="secondary" label="Done" onPress={onClose} />
  </Sheet>
);

export default FormulaSheet;
