import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { createCanvas } from '../../services/markup/geometry';
import MarkupOverlay from './MarkupOverlay';

/**
 * The image at `uri` under the markup of `photo`. It fills its parent unless `style` sizes it.
 * Unlisted props go to the Image.
 */
const MarkedUpImage = ({
  photo,
  uri,
  contentFit = 'contain',
  showsOriginal = false,
  strokeScale,
  style = StyleSheet.absoluteFill,
  ...imageProps
}) => (
  <View style={[styles.frame, style]}>
    <Image
      source={uri}
      alt=""
      contentFit={contentFit}
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
    {uri && !showsOriginal && photo.markup.length > 0 ? (
      <MarkupOverlay
        shapes={photo.markup}
        canvas={createCanvas(photo)}
        contentFit={contentFit}
        strokeScale={strokeScale}
      />
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});

export default MarkedUpImage;
