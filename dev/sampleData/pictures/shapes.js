export const WIDTH = 1600;
export const HEIGHT = 1000;

/** Returns a repeatable pseudo-random number in [0, 1) for `seed`. */
export function getNoise(seed) {
  const value = Math.sin(seed * 127.1 + 11.7) * 43758.5453;
  return value - Math.floor(value);
}

export function repeatShape(count, drawShape) {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join("");
}

/** Defines a top-to-bottom gradient with evenly spaced `colors`. */
export function defineGradient(id, colors) {
  const stops = repeatShape(
    colors.length,
    (index) =>
      `<stop offset="${index / (colors.length - 1)}" stop-color="${colors[index]}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops}</linearGradient>`;
}

export function drawSky(colors, height = HEIGHT) {
  return `${defineGradient("sky", colors)}<rect width="${WIDTH}" height="${height}" fill="url(#sky)"/>`;
}

export function drawGlow({ x, y, radius, color }) {
  const id = `glow-${Math.round(x)}-${Math.round(y)}`;
  return `
    <radialGradient id="${id}">
      <stop stop-color="${color}" stop-opacity=".9"/>
      <stop offset=".35" stop-color="${color}" stop-opacity=".35"/>
      <stop offset="1" stop-color="${color}" stop-opacity="0"/>
    </radialGradient>
    <circle cx="${x}" cy="${y}" r="${radius}" fill="url(#${id})"/>`;
}

export function drawRidge({ seed, y, amplitude, colors }) {
  const outline = repeatShape(WIDTH / 10 + 1, (index) => {
    const offset = [1, 2.3, 5.1, 11.7].reduce(
      (sum, frequency) =>
        sum + Math.sin((index / 22 + seed) * frequency) / frequency ** 1.2,
      0,
    );
    return `L${index * 10} ${y + offset * amplitude}`;
  });
  return `${defineGradient(`ridge-${y}`, colors)}
    <path d="M0 ${HEIGHT}${outline}V${HEIGHT}Z" fill="url(#ridge-${y})"/>`;
}

export function drawPine({ x, y, scale, color }) {
  return `<path transform="translate(${x} ${y}) scale(${scale})" fill="${color}"
    d="M0-100 11-74H6L18-48H11L25-20H16L29 4H3V20H-3V4H-29L-16-20H-25L-11-48H-18L-6-74H-11Z"/>`;
}

/** Draws a rider facing right, with the wheels standing on `y`. */
export function drawCyclist({ x, y, scale, jersey }) {
  return `
    <g transform="translate(${x} ${y}) scale(${scale})" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <ellipse cy="2" rx="92" ry="5" fill="#000" opacity=".2"/>
      <path d="M-26-108-6-72-20-34" stroke="#a8714f" stroke-width="10"/>
      <path d="M-22-31-10-27" stroke="#d9d9d9" stroke-width="7"/>
      <g stroke="#171b22" stroke-width="7"><circle cx="-52" cy="-34" r="31"/><circle cx="52" cy="-34" r="31"/></g>
      <path d="M-52-34-24-84H34L-8-30ZM-28-98-8-30M52-34 32-92H46" stroke="#f4f1ea" stroke-width="4.5"/>
      <path d="M-38-99H-18M44-92c17-2 17 18 2 18" stroke="#171b22" stroke-width="4.5"/>
      <path d="M-24-110 12-84 0-44" stroke="#d99c73" stroke-width="11"/>
      <path d="M-26-111-2-94" stroke="#171b22" stroke-width="18"/>
      <path d="M-2-41 11-37" stroke="#fff" stroke-width="7"/>
      <path d="M22-134 30-106 54-95" stroke="#d99c73" stroke-width="8"/>
      <path d="M-22-117Q-4-138 19-136" stroke="${jersey}" stroke-width="24"/>
      <path d="M22-134 26-120" stroke="${jersey}" stroke-width="12"/>
      <circle cx="42" cy="-146" r="10.5" fill="#d99c73"/>
      <path d="M25-153Q44-171 56-148Z" fill="#fff" stroke="#fff" stroke-width="3"/>
      <path d="M45-145H53" stroke="#171b22" stroke-width="4"/>
    </g>`;
}

/** Draws gabled houses across the picture, standing on `y`. */
export function drawHouseRow({
  y,
  width,
  wallColors,
  roofColor,
  windowColors,
}) {
  return repeatShape(Math.ceil(WIDTH / width), (houseIndex) => {
    const floorCount = 3 + Math.floor(getNoise(houseIndex) * 3);
    const height = floorCount * 38 + 22;
    const windows = repeatShape(floorCount * 3, (index) => {
      const noise = getNoise(houseIndex * 31 + index);
      return `<rect x="${15 + (index % 3) * 28}" y="${14 - height + Math.floor(index / 3) * 38}"
        width="14" height="22" rx="2" fill="${windowColors[Math.floor(noise * windowColors.length)]}"/>`;
    });
    return `
      <g transform="translate(${houseIndex * width} ${y}) scale(${width / 100})">
        <path d="M0 0V${-height}l50-46 50 46V0Z" fill="${wallColors[houseIndex % wallColors.length]}"/>
        <path d="M0 ${-height}l50-46 50 46" fill="none" stroke="${roofColor}" stroke-width="6" stroke-linecap="round"/>
        <circle cx="50" cy="${-height - 13}" r="6" fill="${windowColors[0]}"/>${windows}
      </g>`;
  });
}
