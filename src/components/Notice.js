import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useColors } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const Notice = ({ tone = 'primary', icon, title, note, detail, onPress }) => {
  const colors = useColors();
  const Container = onPress ? Touchable : View;

  return (
    <Container
      accessible
      role={onPress ? 'button' : 'alert'}
      aria-live="polite"
      onPress={onPress}
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} size={22} color={tone} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" color={tone} style={styles.title}>
            {title}
          </Text>
          {note && (
            <Text variant="caption" color={tone}>
              {note}
            </Text>
          )}
        </View>
        {Boolean(detail) && (
          <Text variant="caption" color={tone}>
            {detail}
          </Text>
        )}
      </View>
      {onPress && <Icon name="chevron-right" size={22} color={tone} />}
    </Container>
  );
};

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.button,
  },
  text: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
});

export default Notice;
