import { Text } from 'react-native';

import { colors, MAX_COMPACT_FONT_SCALE, typography } from '../theme';

/** Text in a `typography` variant. `color` is a value from `colors`. */
const AppText = ({ variant = 'body', color = colors.text, align, style, ...textProps }) => (
  <Text
    maxFontSizeMultiplier={variant.startsWith('display') ? MAX_COMPACT_FONT_SCALE : undefined}
    style={[typography[variant], { color, textAlign: align }, style]}
    {...textProps}
  />
);

export default AppText;
