import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import MarkupShape from './MarkupShape';

/** Draws `shapes` over its parent, fitted as an image with `contentFit` (contain or cover) is. */
const MarkupOverlay = ({ shapes, canvas, contentFit = 'contain', strokeScale = 1 }) => (
  <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${canvas.width} ${canvas.height}`}
      preserveAspectRatio={contentFit === 'cover' ? 'xMidYMid slice' : 'xMidYMid meet'}
    >
      {shapes.map((shape, index) => (
        <MarkupShape key={index} shape={shape} canvas={canvas} strokeScale={strokeScale} />
      ))}
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
});

export default MarkupOverlay;
