import { StyleSheet, View } from 'react-native';

import { computeBounds } from '../../services/markup/bounds';
import { listHandles } from '../../services/markup/shapeEdits';
import { colors, radii, shadows, spacing } from '../../theme';

const HANDLE_SIZE = 22;

/** Marks the selected `shape` with its bounds and handles. `scale` is pixels per canvas unit. */
const SelectionFrame = ({ shape, canvas, scale }) => {
  const { left, top, right, bottom } = computeBounds([shape], canvas);
  const handles = listHandles(shape, canvas);
  const padding = handles.length > 0 ? 0 : spacing.sm;
  const rectangle = {
    left: left * scale - padding,
    top: top * scale - padding,
    width: (right - left) * scale + 2 * padding,
    height: (bottom - top) * scale + 2 * padding,
  };

  return (
    <>
      {shape.type !== 'arrow' && <View style={[styles.frame, rectangle]} />}
      {handles.map(([x, y], index) => (
        <View
          key={index}
          style={[
            styles.handle,
            { left: x * scale - HANDLE_SIZE / 2, top: y * scale - HANDLE_SIZE / 2 },
          ]}
        />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: spacing.xs,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.onDark,
  },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderWidth: 3,
    borderColor: colors.onDark,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    ...shadows.card,
  },
});

export default SelectionFrame;
