import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../../../theme';

const MIN_FIELD_WIDTH = 112;

/** Fields of equal width, side by side until large text makes them wrap. */
const FieldRow = ({ children }) => {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={styles.row}>
      {Children.map(children, field => (
        <View style={[styles.field, { flexBasis }]}>{field}</View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexShrink: 1 },
});

export default FieldRow;
