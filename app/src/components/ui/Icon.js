import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../../theme';

/** Decoration, unless it is given a `label`. */
export function Icon({ name, size = 22, color = 'brand', label, style }) {
  const meaning = label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true };
  return (
    <Ionicons name={name} size={size} color={colors[color] ?? color} style={style} {...meaning} />
  );
}
