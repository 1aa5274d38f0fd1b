import { computeCropFrame } from '../../services/markup/bounds';
import { createCanvas, STROKE_WIDTH } from '../../services/markup/geometry';
import MarkedUpImage from './MarkedUpImage';

const MIN_STROKE_WIDTH_PX = 2;

/**
 * A MarkedUpImage that covers a clipping parent of `width` by `height`. The crop follows the markup;
 * with `showsAllMarkup` the photo also shrinks until none of it is cut off.
 */
const CroppedPhoto = ({ photo, width, height, showsAllMarkup, ...imageProps }) => {
  if (photo.markup.length === 0) {
    return <MarkedUpImage photo={photo} contentFit="cover" {...imageProps} />;
  }
  const canvas = createCanvas(photo);
  const frame = computeCropFrame(photo.markup, canvas, { width, height }, { showsAllMarkup });
  const strokeWidthPx = (STROKE_WIDTH * frame.width) / canvas.width;

  return (
    <MarkedUpImage
      photo={photo}
      contentFit="cover"
      strokeScale={Math.max(1, MIN_STROKE_WIDTH_PX / strokeWidthPx)}
      style={{ position: 'absolute', ...frame }}
      {...imageProps}
    />
  );
};

export default CroppedPhoto;
