import { View } from 'react-native';
import { makeStyles, radii, spacing } from '../theme';

const OVERSCROLL_HEIGHT = 1000;

/** Continues the header's color as the first child of scrolling content, so that it scrolls away. */
const HeaderExtension = ({ children }) => {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <View style={styles.overscroll} />
      <View style={styles.content}>{children}</View>
      <View style={styles.roundedEdge} />
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  container: { margin: -spacing.lg, backgroundColor: colors.header },
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    width: '100%',
    height: OVERSCROLL_HEIGHT,
    backgroundColor: colors.header,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  roundedEdge: {
    height: radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));

export default HeaderExtension;
