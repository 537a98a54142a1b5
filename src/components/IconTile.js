import { StyleSheet, View } from 'react-native';
import { radii, useColors } from '../theme';
import Icon from './Icon';

/** `tone` names a color token that has a tint, such as 'success' or a trade. */
const IconTile = ({ icon, tone = 'primary', size = 44 }) => {
  const colors = useColors();

  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={tone} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    borderRadius: radii.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconTile;
