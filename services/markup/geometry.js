// The path of each shape, in canvas units. server/imaging/src/markup/geometry.rs is the server's
// copy, and test/fixtures/markupGeometry.json keeps the two equal.

/**
 * @typedef {import('../records/markupValidation').Shape} Shape
 * @typedef {{ width: number, height: number }} Canvas The photo, scaled to a long edge of 1,000.
 * @typedef {[number, number]} Point
 */

const CANVAS_LONG_EDGE = 1000;
export const STROKE_WIDTH = 12;
/** Added on each side of a stroke or glyph. */
export const OUTLINE_WIDTH = 4;
const MAX_ARROWHEAD_LENGTH = 44;
/** Half of the arrowhead's base, as a fraction of its length. */
const ARROWHEAD_SPREAD = 0.5;
/** The control point distance at which a cubic Bézier curve approximates a quarter of a unit circle. */
const CIRCLE_CONTROL_DISTANCE = 0.5523;

/** @returns {Canvas} */
export const createCanvas = ({ width, height }) => {
  const scale = CANVAS_LONG_EDGE / Math.max(width, height);
  return { width: width * scale, height: height * scale };
};

/** Converts a shape's points from image fractions to canvas units. */
export const listCanvasPoints = ({ points }, { width, height }) =>
  points.map(([x, y]) => [x * width, y * height]);

export const clampNumber = (value, minimum, maximum) => Math.min(Math.max(value, minimum), maximum);

export const computeDistance = ([x1, y1], [x2, y2]) => Math.hypot(x2 - x1, y2 - y1);

export const computeMidpoint = ([x1, y1], [x2, y2]) => [(x1 + x2) / 2, (y1 + y2) / 2];

const listArrowCommands = ([tail, head]) => {
  const angle = Math.atan2(head[1] - tail[1], head[0] - tail[0]);
  const headLength = Math.min(MAX_ARROWHEAD_LENGTH, computeDistance(tail, head) / 2);
  const [alongX, alongY] = [headLength * Math.cos(angle), headLength * Math.sin(angle)];
  const [baseX, baseY] = [head[0] - alongX, head[1] - alongY];
  const [acrossX, acrossY] = [-alongY * ARROWHEAD_SPREAD, alongX * ARROWHEAD_SPREAD];
  return [
    ['M', ...tail],
    ['L', baseX, baseY],
    ['M', ...head],
    ['L', baseX + acrossX, baseY + acrossY],
    ['L', baseX - acrossX, baseY - acrossY],
    ['Z'],
  ];
};

const listEllipseCommands = ([start, end]) => {
  const [[startX, startY], [endX, endY]] = [start, end];
  const [x, y] = computeMidpoint(start, end);
  const controlX = (endX - x) * CIRCLE_CONTROL_DISTANCE;
  const controlY = (endY - y) * CIRCLE_CONTROL_DISTANCE;
  return [
    ['M', startX, y],
    ['C', startX, y - controlY, x - controlX, startY, x, startY],
    ['C', x + controlX, startY, endX, y - controlY, endX, y],
    ['C', endX, y + controlY, x + controlX, endY, x, endY],
    ['C', x - controlX, endY, startX, y + controlY, startX, y],
    ['Z'],
  ];
};

/** Smooths the stroke with a quadratic curve around each inner point. One point draws a dot. */
const listPenCommands = (points) => [
  ['M', ...points[0]],
  ...points
    .slice(1, -1)
    .map((point, index) => ['Q', ...point, ...computeMidpoint(point, points[index + 2])]),
  ['L', ...points.at(-1)],
];

const COMMAND_BUILDERS = {
  arrow: listArrowCommands,
  ellipse: listEllipseCommands,
  pen: listPenCommands,
};

/** Returns the SVG path data of an arrow, an ellipse or a pen stroke. */
export const buildPathData = (shape, canvas) =>
  COMMAND_BUILDERS[shape.type](listCanvasPoints(shape, canvas))
    .flatMap(([command, ...coordinates]) => [
      command,
      ...coordinates.map((value) => value.toFixed(1)),
    ])
    .join(' ');
