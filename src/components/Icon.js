import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useColors } from '../theme';

/** A decorative icon. The control or text beside it carries the meaning for screen readers. */
const Icon = ({ name, size = 20, color = 'textMuted' }) => {
  const colors = useColors();

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
};

export default Icon;
