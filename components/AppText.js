import { createContext, useContext } from 'react';
import { Text } from 'react-native';

import { colors, MAX_COMPACT_FONT_SCALE, typography } from '../theme';

/** True around text that is pinned beside scrolling content, and so has a limited font scale. */
export const PinnedTextContext = createContext(false);

/** Text in a `typography` variant. `color` is a value from `colors`. */
const AppText = ({ variant = 'body', color = colors.text, align, style, ...textProps }) => {
  const isPinned = useContext(PinnedTextContext);
  const isScaleLimited = isPinned || variant.startsWith('display');

  return (
    <Text
      maxFontSizeMultiplier={isScaleLimited ? MAX_COMPACT_FONT_SCALE : undefined}
      style={[typography[variant], { color, textAlign: align }, style]}
      {...textProps}
    />
  );
};

export default AppText;
