import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import Icon from './Icon';
import Text from './Text';

const IconLabel = ({
  icon,
  label,
  color = 'textMuted',
  variant = 'caption',
  ...textProps
}) => (
  <View style={styles.row}>
    <Icon name={icon} size={16} color={color} />
    <Text variant={variant} color={color} style={styles.label} {...textProps}>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});

export default IconLabel;
