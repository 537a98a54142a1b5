import { StyleSheet } from 'react-native';
import Card from './Card';
import Divider from './Divider';

/** One row's part of a card, for a virtualized list, where rows cannot share a parent. */
const CardSegment = ({ isFirst, isLast, children }) => (
  <Card
    padding="rows"
    style={[!isFirst && styles.openTop, !isLast && styles.openBottom]}
  >
    {!isFirst && <Divider />}
    {children}
  </Card>
);

const styles = StyleSheet.create({
  openTop: {
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  openBottom: {
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});

export default CardSegment;
