import {
  MAX_POINTS_PER_PHOTO,
  MAX_POINTS_PER_SHAPE,
  MAX_SHAPE_TEXT_LENGTH,
  MAX_SHAPES_PER_PHOTO,
} from '../../utils/limits';
import { cleanLine, countCharacters } from '../../utils/text';

/**
 * @typedef {object} Shape
 * @property {'arrow' | 'ellipse' | 'pen' | 'text'} type
 * @property {'red' | 'yellow' | 'blue' | 'white'} color
 * @property {[number, number][]} points `[x, y]` as fractions of the image.
 * @property {string | null} text
 */

const COLORS = ['red', 'yellow', 'blue', 'white'];
const POINT_COUNT_RANGES = {
  arrow: [2, 2],
  ellipse: [2, 2],
  pen: [1, MAX_POINTS_PER_SHAPE],
  text: [1, 1],
};
const COORDINATE_SCALE = 1e4;

const roundCoordinate = (value) => Math.round(value * COORDINATE_SCALE) / COORDINATE_SCALE;
const isFraction = (value) => value >= 0 && value <= 1;

const isValidShape = ({ type, color, points, text }) => {
  const [minPointCount, maxPointCount] = POINT_COUNT_RANGES[type] ?? [];
  return (
    COLORS.includes(color) &&
    points.length >= minPointCount &&
    points.length <= maxPointCount &&
    points.every((point) => point.length === 2 && point.every(isFraction)) &&
    (type === 'text') === (text !== null) &&
    countCharacters(text ?? '') <= MAX_SHAPE_TEXT_LENGTH
  );
};

/**
 * Returns the shapes as the server stores them, with its key order and rounding, so that equal
 * markup has equal JSON.
 *
 * @param {Shape[]} shapes
 */
export const cleanMarkup = (shapes) =>
  shapes.map(({ type, color, points, text }) => ({
    type,
    color,
    points: points.map((point) => point.map(roundCoordinate)),
    text: cleanLine(text) || null,
  }));

/** @param {Shape[]} shapes The result of `cleanMarkup`. */
export const isValidMarkup = (shapes) =>
  shapes.length <= MAX_SHAPES_PER_PHOTO &&
  shapes.flatMap((shape) => shape.points).length <= MAX_POINTS_PER_PHOTO &&
  shapes.every(isValidShape);
