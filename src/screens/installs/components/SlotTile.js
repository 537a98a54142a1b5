import { StyleSheet, View } from 'react-native';
import Text from '../../../components/Text';
import { getOccupiedSlotNumbers } from '../../../domain/slots';
import { MAX_CHROME_FONT_SCALE, radii, useColors } from '../../../theme';

const SlotTile = ({ slot, tone = 'primary' }) => {
  const colors = useColors();

  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Text
        variant="section"
        color={tone}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.text}
      >
        {getOccupiedSlotNumbers(slot).join('+')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    minWidth: 48,
    height: 44,
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: radii.button,
  },
  text: { fontSize: 15, textAlign: 'center' },
});

export default SlotTile;
