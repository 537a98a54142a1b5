import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../../components/Icon';
import Text from '../../../../components/Text';
import Touchable from '../../../../components/Touchable';
import { getOccupiedSlotNumbers } from '../../../../domain/slots';
import { MAX_CHROME_FONT_SCALE, spacing, useColors } from '../../../../theme';
import { joinDetails } from '../../../../utils/formatText';
import { describeSlot } from '../../formatSites';

const NO_LABEL = 'No label';

const Breaker = ({ slot, style }) => {
  const colors = useColors();
  const backgroundColor = slot.label ? colors.primaryTint : colors.neutralTint;

  return (
    <View style={[styles.body, { backgroundColor }, style]}>
      <Text
        variant={slot.label ? 'captionStrong' : 'caption'}
        color={slot.label ? 'text' : 'textMuted'}
        numberOfLines={slot.poles * 2}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.label}
      >
        {slot.label || NO_LABEL}
      </Text>
      <View style={[styles.handle, { backgroundColor: colors.breaker }]}>
        <Text
          variant="section"
          color="onBreaker"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          style={styles.amps}
        >
          {slot.breakerAmps}
        </Text>
      </View>
    </View>
  );
};

const FreePosition = () => {
  const colors = useColors();

  return (
    <View
      style={[styles.body, styles.free, { borderColor: colors.inputBorder }]}
    >
      <Icon name="plus" />
    </View>
  );
};

/** A breaker, or a free position when `slot` is undefined. Its numbers are on the panel's outer edge. */
const PanelPosition = ({ slotNumber, slot, rowHeight, onSelect }) => {
  const slotNumbers = slot ? getOccupiedSlotNumbers(slot) : [slotNumber];
  const direction = slotNumber % 2 === 1 ? styles.odd : styles.even;

  return (
    <Touchable
      aria-label={
        slot
          ? joinDetails(slot.label || NO_LABEL, describeSlot(slot))
          : `Add a breaker in slot ${slotNumber}`
      }
      onPress={() => onSelect(slotNumber, slot)}
      style={[direction, { height: rowHeight * slotNumbers.length }]}
    >
      <View style={styles.numbers}>
        {slotNumbers.map(number => (
          <Text
            key={number}
            variant="section"
            color="textMuted"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={styles.number}
          >
            {number}
          </Text>
        ))}
      </View>
      {slot ? <Breaker slot={slot} style={direction} /> : <FreePosition />}
    </Touchable>
  );
};

// Not makeStyles, which would build these once for each of up to 84 positions.
const styles = StyleSheet.create({
  odd: { flexDirection: 'row' },
  even: { flexDirection: 'row-reverse' },
  numbers: { width: '16%', justifyContent: 'space-around' },
  number: { fontSize: 14, textAlign: 'center' },
  body: {
    flex: 1,
    alignItems: 'center',
    marginVertical: 3,
    borderRadius: spacing.sm,
  },
  free: { justifyContent: 'center', borderWidth: 1, borderStyle: 'dashed' },
  label: { flex: 1, marginLeft: '4%', marginRight: 1 },
  handle: {
    minWidth: '22%',
    alignSelf: 'stretch',
    justifyContent: 'center',
    margin: 3,
    paddingHorizontal: 2,
    borderRadius: 6,
  },
  amps: { fontSize: 15, textAlign: 'center' },
});

export default memo(PanelPosition);
