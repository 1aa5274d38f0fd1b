import { Text } from 'react-native';

import { colors, typography } from '../theme';

/** Text in a `typography` variant. `color` is a value from `colors`. */
const AppText = ({ variant = 'body', color = colors.text, align, style, ...textProps }) => (
  <Text style={[typography[variant], { color, textAlign: align }, style]} {...textProps} />
);

export default AppText;
