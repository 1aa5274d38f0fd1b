import { StyleSheet, View } from 'react-native';

import { colors } from '../theme';
import ActionBar from './ActionBar';

/**
 * The frame of a screen. `header` is a Header or null, `actions` are the buttons pinned at the
 * bottom, and `actionNote` is a sentence above them, such as the reason that one is disabled.
 */
const Screen = ({
  header,
  actions,
  actionNote,
  actionsFollowKeyboard = true,
  backgroundColor = colors.page,
  children,
}) => (
  <View style={[styles.screen, { backgroundColor }]}>
    {header}
    <View style={styles.content}>{children}</View>
    {actions ? (
      <ActionBar note={actionNote} followsKeyboard={actionsFollowKeyboard}>
        {actions}
      </ActionBar>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});

export default Screen;
