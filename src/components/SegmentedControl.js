import { StyleSheet, View } from 'react-native';
import { radii, spacing, useColors } from '../theme';
import Text from './Text';
import Touchable from './Touchable';

const COLORS_BY_SURFACE = {
  card: {
    track: 'neutralTint',
    label: 'text',
    selected: 'primary',
    selectedLabel: 'onPrimary',
  },
  header: {
    track: 'headerWell',
    label: 'onHeaderMuted',
    selected: 'onHeader',
    selectedLabel: 'header',
  },
};

/** `options` is a list of `{ value, label }`. */
const SegmentedControl = ({
  label,
  options,
  value,
  onChange,
  surface = 'card',
  style,
}) => {
  const colors = useColors();
  const tokens = COLORS_BY_SURFACE[surface];

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors[tokens.track] }, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 3, bottom: 3 }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: colors[tokens.selected] },
            ]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? tokens.selectedLabel : tokens.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 3, borderRadius: radii.button },
  segment: {
    flexGrow: 1,
    minWidth: 72,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
});

export default SegmentedControl;
