import Ionicons from '@expo/vector-icons/Ionicons';

import { colors, MAX_COMPACT_FONT_SCALE } from '../theme';

/** A decorative Ionicons glyph, hidden from screen readers. `isInline` scales it with text. */
const Icon = ({ name, size = 20, color = colors.text, isInline = false, style }) => (
  <Ionicons
    name={name}
    size={size}
    color={color}
    allowFontScaling={isInline}
    maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    style={style}
    aria-hidden
  />
);

export default Icon;
