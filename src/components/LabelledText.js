import { View } from 'react-native';
import Text from './Text';

const LabelledText = ({ label, text, ...viewProps }) => (
  <View {...viewProps}>
    <Text variant="captionStrong" color="textMuted">
      {label}
    </Text>
    <Text selectable>{text}</Text>
  </View>
);

export default LabelledText;
