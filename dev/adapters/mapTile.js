// An invented neighbourhood whose edges match when tiled. It depicts no real location.
const TILE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 600 600">
<rect width="600" height="600" fill="#EDEFEA"/>
<path d="M250 40l170 25-14 150-184-30zM470 330l100 10-6 70-102-14z" fill="#D9EBD5"/>
<path d="M84 70l90 18-8 76-76-16zM92 226l68 14-6 78-58 6zM222 250l96 18-2 50-102 8zM500 80l76 8-8 110-80-14zM250 540l130-8 4 44-136 6z" fill="#E0E3DE"/>
<path d="M0 480C100 440 180 500 300 470S500 520 600 480" fill="none" stroke="#BFDBFE" stroke-width="44" stroke-linecap="square"/>
<g fill="none" stroke="#FFFFFF" stroke-width="11" stroke-linecap="square">
<path d="M50 0l16 340-16 260M210 0l-26 330 26 270M460 0l-28 300 28 300M0 180l430 76 170-76M0 370l360-24 240 24"/>
</g></svg>`;

const MIN_TILE_SIZE_PX = 512;

/** Returns the CSS background of the map, which moves and scales with `camera`. */
export const createTileStyle = ({ x, y, scale }, { width, height }) => {
  const tileSize = MIN_TILE_SIZE_PX * 2 ** (Math.log2(scale) % 1);
  const left = (width / 2 - x * scale) % tileSize;
  const top = (height / 2 - y * scale) % tileSize;
  return {
    backgroundImage: `url("data:image/svg+xml,${encodeURIComponent(TILE_SVG)}")`,
    backgroundSize: `${tileSize}px ${tileSize}px`,
    backgroundPosition: `${left}px ${top}px`,
  };
};
