// SVG primitives for the demo scenes.
import { createHash } from 'node:crypto';

export const WIDTH = 1280;
export const HEIGHT = 960;

/** Returns a generator of numbers from 0 to 1 whose sequence depends only on `seed`. */
export function createRandom(seed) {
  let callCount = 0;
  return () =>
    createHash('sha256').update(`${seed}:${callCount++}`).digest().readUInt32LE() / 2 ** 32;
}

export function drawRepeated(count, drawItem) {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join('');
}

export function drawBackground(color) {
  return `<rect width="${WIDTH}" height="${HEIGHT}" fill="${color}"/>`;
}

/** Draws a jagged, tapering line that starts at (`x`, `y`) and heads along `angle`, in radians. */
export function drawCrack(random, { x, y, angle, segmentCount, width }) {
  let start = { x, y };
  return drawRepeated(segmentCount, (index) => {
    const heading = angle + (random() - 0.5) * 1.6;
    const end = { x: start.x + Math.cos(heading) * 28, y: start.y + Math.sin(heading) * 28 };
    const strokeWidth = width * (1.1 - index / segmentCount) * (0.7 + random() * 0.6);
    const segment = `<path d="M${start.x} ${start.y}L${end.x} ${end.y}" stroke="#17140f" stroke-width="${strokeWidth}" stroke-linecap="round"/>`;
    start = end;
    return segment;
  });
}

/** Draws an irregular ellipse. */
export function drawPatch(random, { x, y, radius, color, opacity = 1 }) {
  const points = drawRepeated(48, (index) => {
    const angle = (index / 48) * 2 * Math.PI;
    const distance = radius * (0.9 + 0.1 * Math.sin(angle * 3 + x) + random() * 0.12);
    return `${x + Math.cos(angle) * distance},${y + Math.sin(angle) * distance * 0.72} `;
  });
  return `<polygon points="${points}" fill="${color}" opacity="${opacity}"/>`;
}

/** Scatters `count` patches of `colors` over `area`. */
export function drawSpeckles(
  random,
  { count, radius, colors, opacity, area = [0, 0, WIDTH, HEIGHT] },
) {
  const [left, top, width, height] = area;
  return drawRepeated(count, (index) =>
    drawPatch(random, {
      x: left + random() * width,
      y: top + random() * height,
      radius: radius * (0.3 + random()),
      color: colors[index % colors.length],
      opacity,
    }),
  );
}
