import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radii, spacing } from '../theme';
import { TapGuard, useGuardTapsOnUnmount } from './TapGuard';
import Text from './Text';

// Arrives in about 230 ms. The default spring, with a mass of 4, takes twice as long.
const OPEN_SPRING = {
  mass: 1,
  damping: 55,
  stiffness: 900,
  overshootClamping: true,
};

/** Replaces ActionSheet's own handling, whose Keyboard events come from Android's activity, not the modal. */
const KeyboardSpacer = () => {
  const keyboardHeight = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );
  const insets = useSafeAreaInsets();

  return (
    <View style={{ height: Math.max(0, keyboardHeight - insets.bottom) }} />
  );
};

/**
 * A bottom sheet that is open while it is mounted. Dismissing it calls `onClose`, unless
 * `onRequestClose` returns false. `footer` stays in view while the content scrolls.
 */
const Sheet = ({
  title,
  detail,
  footer,
  scrollViewRef,
  onRequestClose,
  onClose,
  children,
}) => {
  const styles = useStyles();
  const sheetRef = useRef(null);
  // ActionSheet keeps calling the first onRequestClose that it received.
  const onRequestCloseRef = useRef(onRequestClose);

  useEffect(() => {
    onRequestCloseRef.current = onRequestClose;
  }, [onRequestClose]);

  useGuardTapsOnUnmount();

  useEffect(() => {
    sheetRef.current.show();
  }, []);

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      keyboardHandlerEnabled={false}
      openAnimationConfig={OPEN_SPRING}
      drawUnderStatusBar={false}
      defaultOverlayOpacity={0.55}
      backdropProps={{ role: 'button', 'aria-label': 'Dismiss' }}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}
      onRequestClose={() => onRequestCloseRef.current?.() ?? true}
      onClose={onClose}
    >
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View>
          <Text role="heading" aria-level={2} variant="title">
            {title}
          </Text>
          {Boolean(detail) && <Text color="textMuted">{detail}</Text>}
        </View>
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
      <KeyboardSpacer />
      <TapGuard />
    </ActionSheet>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  indicator: {
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
}));

export default Sheet;
