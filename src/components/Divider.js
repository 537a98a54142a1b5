import { View } from 'react-native';
import { makeStyles } from '../theme';

const Divider = () => <View style={useStyles().divider} />;

const useStyles = makeStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));

export default Divider;
