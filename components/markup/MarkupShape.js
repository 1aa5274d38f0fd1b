import { memo } from 'react';
import { G, Path, Text } from 'react-native-svg';

import {
  buildPathData,
  listCanvasPoints,
  OUTLINE_WIDTH,
  STROKE_WIDTH,
} from '../../services/markup/geometry';
import { FONT_SIZE, positionLines } from '../../services/markup/textLayout';
import { fonts, markupColors } from '../../theme';

const renderText = (shape, canvas, paint) => {
  const [[x, y]] = listCanvasPoints(shape, canvas);
  return positionLines(shape.text, y).map(([line, baseline]) => (
    <Text
      key={baseline}
      x={x}
      y={baseline}
      textAnchor="middle"
      fontFamily={fonts.semibold}
      fontSize={FONT_SIZE}
      {...paint}
    >
      {line}
    </Text>
  ));
};

/** One shape above its outline, in canvas units. `strokeScale` thickens lines on a small photo. */
const MarkupShape = ({ shape, canvas, strokeScale }) => {
  const { color, outline } = markupColors[shape.color];
  const isText = shape.type === 'text';
  const isFilled = isText || shape.type === 'arrow';
  const strokeWidth = isText ? 0 : STROKE_WIDTH * strokeScale;

  const renderLayer = (paint) =>
    isText ? (
      renderText(shape, canvas, paint)
    ) : (
      <Path d={buildPathData(shape, canvas)} {...paint} />
    );

  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      {renderLayer({
        fill: 'none',
        stroke: outline,
        strokeWidth: strokeWidth + 2 * OUTLINE_WIDTH * strokeScale,
      })}
      {renderLayer({
        fill: isFilled ? color : 'none',
        stroke: isText ? 'none' : color,
        strokeWidth,
      })}
    </G>
  );
};

// A drag changes one shape on every frame.
export default memo(MarkupShape);
