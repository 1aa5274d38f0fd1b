// The lines of a text shape, in canvas units. server/imaging/src/markup/text.rs is the server's copy.

export const FONT_SIZE = 46;
const LINE_HEIGHT = 58;
/** From the middle of a line down to its baseline. */
const BASELINE_OFFSET = 16;
const MAX_LINE_COLUMNS = 22;
/** CJK characters and emoji start here, and take two columns. */
const FIRST_WIDE_CODE_POINT = 0x2e80;
// Average advances in Inter SemiBold, rounded up, as fractions of the font size.
const COLUMN_WIDTH_RATIO = 0.57;
const CAPITAL_EXTRA_WIDTH_RATIO = 0.15;
const CAPITAL_PATTERN = /[A-Z0-9mw]/g;

const countColumns = (text) =>
  Array.from(text).reduce(
    (count, character) => count + (character.codePointAt(0) >= FIRST_WIDE_CODE_POINT ? 2 : 1),
    0,
  );

/** Joins consecutive `parts` with `separator`, into as few strings as fit a line. */
const joinWithinLine = (parts, separator) =>
  parts.reduce((lines, part) => {
    const joined = [lines.at(-1), part].join(separator);
    return lines.length > 0 && countColumns(joined) <= MAX_LINE_COLUMNS
      ? [...lines.slice(0, -1), joined]
      : [...lines, part];
  }, []);

/** Wraps by column count, not by measured width, since SVG text cannot be measured. */
const wrapText = (text) => {
  const words = text
    .split(/[ \u0000-\u001F]/)
    .flatMap((word) => joinWithinLine(Array.from(word), ''));
  return joinWithinLine(words, ' ');
};

/** Returns `[text, baselineY]` for each line of a text that is centred on `centerY`. */
export const positionLines = (text, centerY) => {
  const lines = wrapText(text);
  const firstBaseline = centerY - ((lines.length - 1) * LINE_HEIGHT) / 2 + BASELINE_OFFSET;
  return lines.map((line, index) => [line, firstBaseline + index * LINE_HEIGHT]);
};

const estimateLineWidth = (line) =>
  FONT_SIZE *
  (countColumns(line) * COLUMN_WIDTH_RATIO +
    (line.match(CAPITAL_PATTERN)?.length ?? 0) * CAPITAL_EXTRA_WIDTH_RATIO);

/** For selecting a text and keeping it on the photo. Drawing does not depend on it. */
export const estimateTextSize = (text) => {
  const lines = wrapText(text);
  return { width: Math.max(...lines.map(estimateLineWidth)), height: lines.length * LINE_HEIGHT };
};
