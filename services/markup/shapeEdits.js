// Creates and changes shapes. Point parameters are in canvas units, and no result leaves the photo.

import { MAX_POINTS_PER_SHAPE } from '../../utils/limits';
import { computeBounds } from './bounds';
import { clampNumber, computeDistance, listCanvasPoints } from './geometry';

const DEFAULT_ARROW_EXTENT = 150;
const DEFAULT_ELLIPSE_RADIUS = 100;
const MIN_PEN_POINT_DISTANCE = 6;

const convertToFractions = ([x, y], { width, height }) => [
  clampNumber(x / width, 0, 1),
  clampNumber(y / height, 0, 1),
];

export const createShape = ({ type, color, points, text = null }, canvas) => ({
  type,
  color,
  points: points.map((point) => convertToFractions(point, canvas)),
  text,
});

/** The points of the shape that a tap creates. An arrow points at the tap from the photo's middle. */
export const listDefaultPoints = (type, [x, y], { width, height }) => {
  if (type === 'arrow') {
    const tailX = x + (x < width / 2 ? DEFAULT_ARROW_EXTENT : -DEFAULT_ARROW_EXTENT);
    const tailY = y + (y < height / 2 ? DEFAULT_ARROW_EXTENT : -DEFAULT_ARROW_EXTENT);
    return [
      [tailX, tailY],
      [x, y],
    ];
  }
  if (type === 'ellipse') {
    return [-DEFAULT_ELLIPSE_RADIUS, DEFAULT_ELLIPSE_RADIUS].map((offset) => [
      x + offset,
      y + offset,
    ]);
  }
  return [[x, y]];
};

/** Moves a shape by as much of the offset as keeps its bounds on the photo. */
export const moveShape = (shape, canvas, [offsetX, offsetY]) => {
  const { left, top, right, bottom } = computeBounds([shape], canvas);
  const deltaX = clampNumber(offsetX, -left, canvas.width - right);
  const deltaY = clampNumber(offsetY, -top, canvas.height - bottom);
  const points = listCanvasPoints(shape, canvas).map(([x, y]) => [x + deltaX, y + deltaY]);
  return createShape({ ...shape, points }, canvas);
};

/** The points that the user can drag one at a time: an arrow's ends and an ellipse's corners. */
export const listHandles = (shape, canvas) =>
  ['arrow', 'ellipse'].includes(shape.type) ? listCanvasPoints(shape, canvas) : [];

export const moveHandle = (shape, canvas, handleIndex, [offsetX, offsetY]) => {
  const points = listHandles(shape, canvas).map(([x, y], index) =>
    index === handleIndex ? [x + offsetX, y + offsetY] : [x, y],
  );
  return createShape({ ...shape, points }, canvas);
};

/** At the point limit, every second point is dropped so that the stroke can continue. */
export const extendPenStroke = (shape, canvas, point) => {
  if (computeDistance(listCanvasPoints(shape, canvas).at(-1), point) < MIN_PEN_POINT_DISTANCE) {
    return shape;
  }
  const isFull = shape.points.length === MAX_POINTS_PER_SHAPE;
  const points = isFull ? shape.points.filter((_, index) => index % 2 === 0) : shape.points;
  return { ...shape, points: [...points, convertToFractions(point, canvas)] };
};
