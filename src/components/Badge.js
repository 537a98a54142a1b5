import { StyleSheet, View } from 'react-native';
import { MAX_CHROME_FONT_SCALE, radii, spacing, useColors } from '../theme';
import Icon from './Icon';
import Text from './Text';

const Badge = ({ label, icon, tone = 'neutral', isTabular }) => {
  const colors = useColors();

  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} size={15} color={tone} />}
      <Text
        variant="captionStrong"
        color={tone}
        isTabular={isTabular}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
});

export default Badge;
