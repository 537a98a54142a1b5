import { useState } from 'react';
import { TextInput, View } from 'react-native';
import {
  makeStyles,
  radii,
  sizes,
  spacing,
  typography,
  useColors,
} from '../theme';

/** The bordered text input. `leading` and `trailing` go inside its border. */
const TextField = ({
  label,
  hasError,
  leading,
  trailing,
  inputStyle,
  style,
  ...inputProps
}) => {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        styles.frame,
        isFocused && styles.focused,
        hasError && styles.invalid,
        style,
      ]}
    >
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          inputStyle,
        ]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `inset 0 0 0 1px ${colors.danger}`,
  },
  leading: { paddingLeft: spacing.card, marginRight: -spacing.xs },
  // No lineHeight: it shifts the text of a single-line input off center on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.text,
  },
  multiline: {
    minHeight: 92,
    lineHeight: typography.input.lineHeight,
    textAlignVertical: 'top',
  },
}));

export default TextField;
