// Where shapes are, in canvas units: their bounds, hit testing, and the crop that shows them.

import { clampNumber, computeDistance, computeMidpoint, listCanvasPoints } from './geometry';
import { estimateTextSize } from './textLayout';

const ELLIPSE_SEGMENT_COUNT = 24;
/** Kept visible around the markup of a cropped photo. */
const CROP_MARGIN = 80;

const listExtremePoints = (shape, canvas) => {
  const points = listCanvasPoints(shape, canvas);
  if (shape.type !== 'text') return points;
  const [[x, y]] = points;
  const { width, height } = estimateTextSize(shape.text);
  return [
    [x - width / 2, y - height / 2],
    [x + width / 2, y + height / 2],
  ];
};

/** Returns `{ left, top, right, bottom }` around one or more shapes. */
export const computeBounds = (shapes, canvas) => {
  const points = shapes.flatMap((shape) => listExtremePoints(shape, canvas));
  const xValues = points.map(([x]) => x);
  const yValues = points.map(([, y]) => y);
  return {
    left: Math.min(...xValues),
    top: Math.min(...yValues),
    right: Math.max(...xValues),
    bottom: Math.max(...yValues),
  };
};

export const isInsideShapeBounds = (shape, canvas, [x, y]) => {
  const { left, top, right, bottom } = computeBounds([shape], canvas);
  return x >= left && x <= right && y >= top && y <= bottom;
};

const computeSegmentDistance = ([x, y], [startX, startY], [endX, endY]) => {
  const [deltaX, deltaY] = [endX - startX, endY - startY];
  const projection =
    ((x - startX) * deltaX + (y - startY) * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
  const fraction = clampNumber(projection, 0, 1);
  return computeDistance([x, y], [startX + fraction * deltaX, startY + fraction * deltaY]);
};

const listEllipsePoints = ([start, end]) => {
  const [x, y] = computeMidpoint(start, end);
  return Array.from({ length: ELLIPSE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / ELLIPSE_SEGMENT_COUNT;
    return [x + (end[0] - x) * Math.cos(angle), y + (end[1] - y) * Math.sin(angle)];
  });
};

const computeShapeDistance = (shape, canvas, point) => {
  if (shape.type === 'text') {
    const { left, top, right, bottom } = computeBounds([shape], canvas);
    const nearest = [clampNumber(point[0], left, right), clampNumber(point[1], top, bottom)];
    return computeDistance(point, nearest);
  }
  const points = listCanvasPoints(shape, canvas);
  const polyline = shape.type === 'ellipse' ? listEllipsePoints(points) : points;
  return Math.min(
    ...polyline.map((start, index) =>
      computeSegmentDistance(point, start, polyline[index + 1] ?? start),
    ),
  );
};

/** Returns the index of the last of the smallest `distances`, or null if it exceeds `maxDistance`. */
export const findNearestIndex = (distances, maxDistance) => {
  const minDistance = Math.min(...distances);
  return minDistance <= maxDistance ? distances.lastIndexOf(minDistance) : null;
};

/** Returns the index of the nearest shape within `radius`, else of an ellipse around `point`, or null. */
export const findShapeIndex = (shapes, canvas, point, radius) => {
  const distances = shapes.map((shape) => {
    const distance = computeShapeDistance(shape, canvas, point);
    const isEnclosed = shape.type === 'ellipse' && isInsideShapeBounds(shape, canvas, point);
    return isEnclosed ? Math.min(distance, radius) : distance;
  });
  return findNearestIndex(distances, radius);
};

/** The offset nearest to centring the photo at which `start` to `end` is in view. */
const computeCropOffset = (viewLength, photoLength, start, end) => {
  const centeredOffset = (viewLength - photoLength) / 2;
  if (centeredOffset >= 0) return centeredOffset;
  const offset =
    end - start > viewLength
      ? (viewLength - start - end) / 2
      : clampNumber(centeredOffset, -start, viewLength - end);
  return clampNumber(offset, viewLength - photoLength, 0);
};

/**
 * Returns `{ left, top, width, height }` of a photo that covers `view`, shifted to show its markup.
 * With `showsAllMarkup`, the photo also shrinks as far as that requires.
 */
export const computeCropFrame = (shapes, canvas, view, { showsAllMarkup = false } = {}) => {
  const bounds = computeBounds(shapes, canvas);
  const left = Math.max(bounds.left - CROP_MARGIN, 0);
  const top = Math.max(bounds.top - CROP_MARGIN, 0);
  const right = Math.min(bounds.right + CROP_MARGIN, canvas.width);
  const bottom = Math.min(bounds.bottom + CROP_MARGIN, canvas.height);

  const coverScale = Math.max(view.width / canvas.width, view.height / canvas.height);
  const markupScale = Math.min(view.width / (right - left), view.height / (bottom - top));
  const scale = showsAllMarkup ? Math.min(coverScale, markupScale) : coverScale;
  const [width, height] = [canvas.width * scale, canvas.height * scale];
  return {
    left: computeCropOffset(view.width, width, left * scale, right * scale),
    top: computeCropOffset(view.height, height, top * scale, bottom * scale),
    width,
    height,
  };
};
