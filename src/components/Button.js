import { useRef } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, sizes, spacing, useColors } from '../theme';
import { showErrorToast } from '../utils/toasts';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryTint', foreground: 'primary' },
  danger: { background: 'danger', foreground: 'onPrimary' },
  link: { background: 'transparent', foreground: 'primary' },
  dangerLink: { background: 'transparent', foreground: 'danger' },
};

/** Ignores presses while an async `onPress` is pending, and shows its rejection in a toast. */
const Button = ({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  onPress,
  style,
  ...props
}) => {
  const colors = useColors();
  const isPendingRef = useRef(false);
  const { background, foreground } = VARIANTS[variant];

  const handlePress = async () => {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    try {
      await onPress();
    } catch (error) {
      showErrorToast(error);
    } finally {
      isPendingRef.current = false;
    }
  };

  return (
    <Touchable
      aria-busy={isLoading}
      onPress={handlePress}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...props}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      )}
      {icon && !isLoading && <Icon name={icon} color={foreground} />}
      <Text variant="button" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});

export default Button;
