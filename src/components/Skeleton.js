import { View } from 'react-native';
import { makeStyles, radii, spacing } from '../theme';
import Card from './Card';

/** The first-load placeholder: three cards, with a block for their content when `hasBody`. */
const Skeleton = ({ hasBody }) => {
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.container}
    >
      <View style={[styles.block, styles.heading]} />
      {[0, 1, 2].map(index => (
        <Card key={index}>
          <View style={styles.row}>
            <View style={[styles.block, styles.tile]} />
            <View style={styles.lines}>
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.caption]} />
            </View>
          </View>
          {hasBody && <View style={[styles.block, styles.body]} />}
          {hasBody && <View style={[styles.block, styles.caption]} />}
        </Card>
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  container: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: 6 },
  block: { borderRadius: 7, backgroundColor: colors.border },
  heading: { width: 100, height: 18, marginTop: spacing.xs },
  tile: { width: 44, height: 44, borderRadius: radii.button },
  title: { width: '55%', height: 18 },
  caption: { width: '40%', height: 14 },
  body: { height: 38 },
}));

export default Skeleton;
