import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { colors } from '../../theme';

/** Write `name` as a whole string literal: the web build keeps only the icons named in the source. */
export default function Icon({ name, size = 24, color = 'text', style }) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={[{ width: size, height: size, lineHeight: size }, style]}
    />
  );
}
