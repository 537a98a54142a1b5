import { View } from 'react-native';
import { makeStyles, radii, spacing } from '../theme';
import Touchable from './Touchable';

/** `padding` is 'all', 'rows' for a stack of ListRow, or 'none'. With `onPress` the card is a button. */
const Card = ({ padding = 'all', style, ...props }) => {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;

  return <Container style={[styles.card, styles[padding], style]} {...props} />;
};

const useStyles = makeStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  all: { padding: spacing.card, gap: spacing.md },
  rows: { paddingHorizontal: spacing.card },
  none: { overflow: 'hidden' },
}));

export default Card;
