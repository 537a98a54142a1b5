import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import Button from './Button';

/** Two buttons from their props, side by side until large text makes them wrap. `secondary` is optional. */
const ButtonRow = ({ secondary, primary, isEvenlySplit }) => (
  <View style={styles.row}>
    {secondary && (
      <Button variant="secondary" style={styles.even} {...secondary} />
    )}
    <Button style={isEvenlySplit ? styles.even : styles.wide} {...primary} />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  even: { flexGrow: 1, minWidth: 88, maxWidth: '100%' },
  wide: { flexGrow: 20, maxWidth: '100%' },
});

export default ButtonRow;
