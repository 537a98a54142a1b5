import { Text as NativeText, StyleSheet } from 'react-native';
import { typography, useColors } from '../theme';

/** `variant` names a typography token and `color` a color token. */
const Text = ({
  variant = 'body',
  color = 'text',
  isTabular,
  style,
  ...props
}) => {
  const colors = useColors();

  return (
    <NativeText
      style={[
        typography[variant],
        { color: colors[color] },
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});

export default Text;
