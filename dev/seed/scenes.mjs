// Each scene takes a random number generator and returns the SVG elements of one site photograph.
import {
  drawBackground,
  drawCrack,
  drawPatch,
  drawRepeated,
  drawSpeckles,
  WIDTH,
} from './drawing.mjs';

const RUST_COLORS = ['#8a3f17', '#b5621f', '#5c2a12', '#c9803a'];

function drawMasonry(random, hue, saturation) {
  const blocks = drawRepeated(10 * 7, (index) => {
    const row = Math.floor(index / 7);
    const x = (index % 7) * 236 - (row % 2) * 118;
    const color = `hsl(${hue + random() * 12},${saturation}%,${38 + random() * 16}%)`;
    return `<rect x="${x}" y="${row * 102}" width="224" height="90" rx="7" fill="${color}"/>`;
  });
  return drawBackground('#a9a392') + blocks;
}

function drawRoad(random) {
  return (
    drawBackground('#5d6066') +
    drawSpeckles(random, { count: 500, radius: 4, colors: ['#8f9296', '#3b3d42'], opacity: 0.7 }) +
    '<path d="M1040 0h54l130 960h-78z" fill="#e4c552" opacity=".85"/>'
  );
}

const drawWall = (random) =>
  drawMasonry(random, 14 + random() * 30, 24) +
  drawSpeckles(random, {
    count: 90,
    radius: 36,
    colors: ['#4b5a2c'],
    opacity: 0.2,
    area: [0, 600, WIDTH, 360],
  }) +
  drawCrack(random, { x: 660, y: 0, angle: 1.62, segmentCount: 40, width: 22 });

const drawAsphalt = (random) =>
  drawRoad(random) +
  drawRepeated(44, () =>
    drawCrack(random, {
      x: 200 + random() * 700,
      y: 160 + random() * 640,
      angle: random() * 6.3,
      segmentCount: 9,
      width: 8,
    }),
  );

const drawPothole = (random) =>
  drawRoad(random) +
  drawRepeated(9, (index) =>
    drawCrack(random, { x: 600, y: 500, angle: index * 0.7, segmentCount: 20, width: 14 }),
  ) +
  drawPatch(random, { x: 600, y: 500, radius: 330, color: '#2b2926' }) +
  drawPatch(random, { x: 606, y: 528, radius: 280, color: '#554a3c' }) +
  drawSpeckles(random, {
    count: 160,
    radius: 11,
    colors: ['#9a9183', '#6f675b'],
    opacity: 1,
    area: [390, 390, 430, 280],
  }) +
  drawPatch(random, { x: 620, y: 560, radius: 150, color: '#8497a6', opacity: 0.9 });

const drawDrain = (random) =>
  drawBackground('#b4ad9c') +
  '<path d="M0 170h1280M0 800h1280M190 0v960M1110 0v960" stroke="#7c7667" stroke-width="8"/>' +
  '<circle cx="720" cy="450" r="290" fill="#5a4336"/><circle cx="720" cy="450" r="256" fill="#0e0d0c"/>' +
  '<circle cx="556" cy="566" r="268" opacity=".4"/><circle cx="540" cy="545" r="262" fill="#6b5145"/>' +
  drawRepeated(
    5,
    (index) =>
      `<circle cx="540" cy="545" r="${40 + index * 48}" fill="none" stroke="#40302a" stroke-width="16" stroke-dasharray="34 14"/>`,
  ) +
  drawSpeckles(random, { count: 50, radius: 12, colors: ['#7a6a2f', '#5d6b33'], opacity: 0.7 });

const drawRust = (random) =>
  drawBackground('#56707c') +
  drawSpeckles(random, {
    count: 420,
    radius: 46,
    colors: RUST_COLORS,
    opacity: 0.55,
    area: [150, 330, 1000, 630],
  }) +
  '<path d="M640 0v960" stroke="#1d1713" stroke-width="14"/>' +
  drawRepeated(
    12,
    (index) =>
      `<circle cx="${560 + (index % 2) * 160}" cy="${80 + Math.floor(index / 2) * 160}" r="24" fill="#7b5a44" stroke="#2d1d14" stroke-width="6"/>`,
  );

const drawPipe = (random) =>
  drawMasonry(random, 40, 6) +
  '<linearGradient id="pipe" x2="0" y2="1"><stop stop-color="#27506e"/><stop offset=".3" stop-color="#8ab6d4"/><stop offset="1" stop-color="#12283a"/></linearGradient>' +
  '<rect y="440" width="1280" height="200" opacity=".35"/><rect y="380" width="1280" height="200" fill="url(#pipe)"/>' +
  '<path d="M570 310h64v340h-64zM644 310h64v340h-64z" fill="url(#pipe)" stroke="#10202c" stroke-width="5"/>' +
  drawSpeckles(random, {
    count: 190,
    radius: 22,
    colors: RUST_COLORS,
    opacity: 0.7,
    area: [440, 410, 400, 160],
  });

const drawStain = (random) =>
  drawBackground('#e6e2d8') +
  drawRepeated(7, (index) =>
    drawPatch(random, {
      x: 620 + index * 6,
      y: 470,
      radius: 460 - index * 56,
      color: '#94672a',
      opacity: 0.17,
    }),
  ) +
  drawSpeckles(random, {
    count: 130,
    radius: 6,
    colors: ['#33301f'],
    opacity: 0.6,
    area: [500, 380, 300, 180],
  }) +
  '<path d="M0 240h1280M0 760h1280M260 0v960M1000 0v960" stroke="#faf9f5" stroke-width="20"/>';

const drawGauge = (random) =>
  drawBackground('#44565c') +
  '<rect x="590" y="700" width="100" height="260" fill="#b08d3e"/><circle cx="654" cy="460" r="330" opacity=".4"/>' +
  '<circle cx="640" cy="440" r="305" fill="#f1eee4" stroke="#aeb3b6" stroke-width="44"/>' +
  drawRepeated(
    41,
    (index) =>
      `<path d="M640 180v${index % 5 ? 22 : 48}" stroke="${index < 8 ? '#b3261e' : '#222'}" stroke-width="7" transform="rotate(${index * 6.75 - 135} 640 440)"/>`,
  ) +
  `<path d="M628 490l12-290 12 290z" fill="#b3261e" transform="rotate(${random() * 30 - 80} 640 440)"/><circle cx="640" cy="440" r="26" fill="#222"/>`;

const drawDistributionBoard = (random) =>
  drawMasonry(random, 40, 6) +
  '<rect x="210" y="110" width="860" height="740" rx="20" fill="#d5d7d4" stroke="#70757a" stroke-width="18"/>' +
  drawRepeated(24, (index) => {
    const [x, y] = [280 + (index % 12) * 60, 290 + Math.floor(index / 12) * 290];
    return (
      `<rect x="${x}" y="${y}" width="58" height="170" fill="#f6f5f0" stroke="#777" stroke-width="3"/>` +
      `<rect x="${x + 12}" y="${y + (random() < 0.2 ? 95 : 50)}" width="34" height="40" rx="5" fill="${index % 12 ? '#23272b' : '#c1272d'}"/>`
    );
  }) +
  '<path d="M640 150l60 104h-120z" fill="#f4c81d" stroke="#111" stroke-width="8"/>';

const drawSolarArray = (random) =>
  drawMasonry(random, 10, 42) +
  '<g transform="skewX(-12)"><rect x="236" y="136" width="1028" height="684" fill="#c9ced3"/>' +
  drawRepeated(
    72,
    (index) =>
      `<rect x="${248 + (index % 12) * 84}" y="${146 + Math.floor(index / 12) * 111}" width="79" height="106" rx="5" fill="hsl(220,55%,${20 + (index % 12) * 1.6 + random() * 3}%)"/>`,
  ) +
  '</g>' +
  drawSpeckles(random, {
    count: 70,
    radius: 13,
    colors: ['#8b6b2e', '#dcd8c8'],
    opacity: 0.85,
    area: [120, 700, 950, 110],
  });

/** Keyed by the `scene` names in demoProjects.json. */
export const SCENES = {
  asphalt: drawAsphalt,
  distribution: drawDistributionBoard,
  drain: drawDrain,
  gauge: drawGauge,
  pipe: drawPipe,
  pothole: drawPothole,
  rust: drawRust,
  solar: drawSolarArray,
  stain: drawStain,
  wall: drawWall,
};
