import { computeCropFrame } from '../../../services/markup/bounds';
import {
  buildPathData,
  createCanvas,
  OUTLINE_WIDTH,
  STROKE_WIDTH,
} from '../../../services/markup/geometry';
import { FONT_SIZE, positionLines } from '../../../services/markup/textLayout';
import { markupColors } from '../../../theme';
import fixture from '../../fixtures/markupGeometry.json';

describe('the geometry that the server also draws', () => {
  const pathCases = Object.entries(fixture.paths).flatMap(([type, cases]) =>
    cases.map((pathCase) => ({ type, ...pathCase })),
  );

  it.each(pathCases)(
    'builds the path of the $type at $points',
    ({ type, points, imageSize, path }) => {
      const [width, height] = imageSize;

      expect(buildPathData({ type, points }, createCanvas({ width, height }))).toBe(path);
    },
  );

  it.each(fixture.texts)('positions the lines of $text', ({ text, lines }) => {
    expect(positionLines(text, 0)).toEqual(lines);
  });

  it('has the same sizes and colours', () => {
    expect({
      strokeWidth: STROKE_WIDTH,
      outlineWidth: OUTLINE_WIDTH,
      fontSize: FONT_SIZE,
      colors: markupColors,
    }).toEqual(fixture.style);
  });
});

describe('a square crop of a wide photo', () => {
  const computeArrowCrop = (startX, endX, options) => {
    const arrow = { type: 'arrow', points: [startX, endX].map((x) => [x, 0.5]) };
    return computeCropFrame(
      [arrow],
      { width: 1000, height: 500 },
      { width: 100, height: 100 },
      options,
    );
  };

  it('stays centred when that shows the markup', () => {
    expect(computeArrowCrop(0.4, 0.5)).toEqual({ left: -50, top: 0, width: 200, height: 100 });
  });

  it('shifts to markup at the edge', () => {
    expect(computeArrowCrop(0.8, 1)).toEqual({ left: -100, top: 0, width: 200, height: 100 });
  });

  it('centres markup that is wider than the square', () => {
    expect(computeArrowCrop(0, 0.72)).toEqual({ left: -30, top: 0, width: 200, height: 100 });
  });

  it('shrinks the photo when all markup must show', () => {
    expect(computeArrowCrop(0, 1, { showsAllMarkup: true })).toEqual({
      left: 0,
      top: 25,
      width: 100,
      height: 50,
    });
  });
});
