import { StyleSheet, View } from 'react-native';
import { MAX_CHROME_FONT_SCALE, spacing } from '../theme';
import IconButton from './IconButton';
import Text from './Text';

/** With `onBack` or `onClose` it is a pushed screen's header; without, a tab's large one. */
const Header = ({ title, subtitle, onBack, onClose, trailing }) => (
  <View style={styles.row}>
    {onBack && (
      <IconButton
        icon="arrow-left"
        label="Back"
        color="onHeader"
        onPress={onBack}
        style={styles.leading}
      />
    )}
    {onClose && (
      <IconButton
        icon="close"
        label="Close"
        color="onHeader"
        onPress={onClose}
        style={styles.leading}
      />
    )}
    <View style={styles.text}>
      <Text
        role="heading"
        variant={onBack || onClose ? 'title' : 'display'}
        color="onHeader"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text
          variant="caption"
          color="onHeaderMuted"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {subtitle}
        </Text>
      )}
    </View>
    {trailing}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.card,
  },
  leading: { marginLeft: -spacing.md, marginRight: -spacing.xs },
  text: { flex: 1 },
});

export default Header;
