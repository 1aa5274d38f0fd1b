import Ionicons from '@expo/vector-icons/Ionicons';

import { colors } from '../theme';

/** A decorative Ionicons glyph, hidden from screen readers. */
const Icon = ({ name, size = 20, color = colors.text, style }) => (
  <Ionicons name={name} size={size} color={color} style={style} aria-hidden />
);

export default Icon;
