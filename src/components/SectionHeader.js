import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import Text from './Text';

const SectionHeader = ({ title, detail, style }) => (
  <View style={[styles.row, style]}>
    <Text role="heading" aria-level={2} variant="section">
      {title}
    </Text>
    <Text variant="caption" color="textMuted">
      {detail}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: 2,
  },
});

export default SectionHeader;
