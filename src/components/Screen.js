import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radii, spacing } from '../theme';

const BottomInsetContext = createContext(0);

/** Ends scrolling content, so that it scrolls beneath the home bar and can still clear it. */
export const BottomInset = () => (
  <View style={{ height: useContext(BottomInsetContext) }} />
);

/**
 * The brand-colored `header`, the rounded content area, and an optional pinned `footer`.
 * With `hasHeaderExtension`, the content draws the rounded edge itself.
 */
const Screen = ({
  header,
  footer,
  hasTabBar,
  hasHeaderExtension,
  children,
}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <View style={[styles.content, !hasHeaderExtension && styles.rounded]}>
        <BottomInsetContext value={footer || hasTabBar ? 0 : insets.bottom}>
          {children}
        </BottomInsetContext>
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
  content: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  rounded: {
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
