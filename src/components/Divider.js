import { View } from 'react-native';
import { makeStyles } from '../theme';

const Divider = () => {
  const styles = useStyles();

  return <View style={styles.divider} />;
};

const useStyles = makeStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));

export default Divider;
