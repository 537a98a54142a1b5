import { StyleSheet } from 'react-native';
import { radii, sizes } from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({ icon, label, color = 'primary', style, ...props }) => (
  <Touchable aria-label={label} style={[styles.button, style]} {...props}>
    <Icon name={icon} size={24} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconButton;
