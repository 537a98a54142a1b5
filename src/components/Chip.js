import { makeStyles, radii, spacing } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const Chip = ({ label, count, icon, iconColor, isSelected, onPress }) => {
  const styles = useStyles();
  const getColor = color => (isSelected ? 'onPrimary' : color);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      hitSlop={2}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} color={getColor(iconColor)} />}
      <Text variant="bodyStrong" color={getColor('text')} style={styles.label}>
        {label}
      </Text>
      {count !== undefined && (
        <Text color={getColor('textMuted')} isTabular>
          {count}
        </Text>
      )}
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  chip: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.card,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));

export default Chip;
