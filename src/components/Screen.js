import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radii, spacing, useColors } from '../theme';

/** The brand-colored `header`, the rounded content area, and an optional pinned `footer`. */
const Screen = ({
  header,
  footer,
  hasTabBar,
  contentColor = 'background',
  children,
}) => {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <View
        style={[
          styles.content,
          { backgroundColor: colors[contentColor] },
          !footer && !hasTabBar && { paddingBottom: insets.bottom },
        ]}
      >
        {children}
      </View>
      {footer && (
        <View
          style={[
            styles.footer,
            { paddingBottom: Math.max(insets.bottom, spacing.md) },
          ]}
        >
          {footer}
        </View>
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.header },
  content: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));

export default Screen;
