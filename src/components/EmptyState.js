import { View } from 'react-native';
import { makeStyles, radii, spacing } from '../theme';
import Icon from './Icon';
import Logo from './Logo';
import Text from './Text';

/** Shows the logo unless `icon` is given. `children` go below the text. */
const EmptyState = ({ icon, title, detail, children }) => {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <View style={styles.circle}>
        {icon ? <Icon name={icon} size={48} color="primary" /> : <Logo />}
      </View>
      <Text role="heading" aria-level={2} variant="title" style={styles.text}>
        {title}
      </Text>
      <Text color="textMuted" style={styles.text}>
        {detail}
      </Text>
      <View style={styles.footer}>{children}</View>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  circle: {
    width: 112,
    height: 112,
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryTint,
  },
  text: { maxWidth: 300, textAlign: 'center' },
  footer: { marginTop: spacing.sm },
}));

export default EmptyState;
