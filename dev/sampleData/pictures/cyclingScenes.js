import {
  drawCyclist,
  drawGlow,
  drawHouseRow,
  drawPine,
  drawRidge,
  drawSky,
  getNoise,
  repeatShape,
} from "./shapes.js";

const JERSEY_COLORS = ["#e8483b", "#2f7fd6", "#ffd23f", "#f4f1ea", "#2fa97c"];
const SKIN_COLORS = ["#e8b48f", "#b97c55", "#7d4f35"];

export function drawClimb() {
  const pines = repeatShape(46, (index) =>
    drawPine({
      x: index * 40 - 100,
      y: 800,
      scale: 0.8 + getNoise(index) * 0.9,
      color: index % 2 ? "#55806a" : "#628c73",
    }),
  );
  const posts = repeatShape(
    14,
    (index) =>
      `<rect x="${index * 140 - 60}" y="762" width="9" height="42" rx="3" fill="#f4f1ea"/>`,
  );
  return `
    ${drawSky(["#5f93c4", "#c9d6d6", "#fbdcae", "#f7c48b"], 700)}
    ${drawGlow({ x: 400, y: 250, radius: 520, color: "#fff3cf" })}
    <circle cx="400" cy="250" r="62" fill="#fffaf0"/>
    ${drawRidge({ seed: 0.4, y: 340, amplitude: 80, colors: ["#93a6c4", "#f3d9bd", "#f3d9bd"] })}
    ${drawRidge({ seed: 4.2, y: 470, amplitude: 62, colors: ["#7592ab", "#d5d2b8", "#d5d2b8"] })}
    ${drawRidge({ seed: 7.1, y: 590, amplitude: 48, colors: ["#6d948f", "#b5c49c", "#b5c49c"] })}
    <g transform="rotate(-9 800 800)">
      ${pines}${posts}
      <rect x="-200" y="796" width="2000" height="130" fill="#5a5c66"/>
      <path d="M-200 802H1800M-200 920H1800" stroke="#e9e4d6" stroke-width="4"/>
      <rect x="-200" y="926" width="2000" height="300" fill="#33542f"/>
      ${drawCyclist({ x: 250, y: 836, scale: 1.55, jersey: "#2f7fd6" })}
      ${drawCyclist({ x: 520, y: 862, scale: 1.75, jersey: "#ffd23f" })}
      ${drawCyclist({ x: 1100, y: 890, scale: 2.2, jersey: "#e8483b" })}
    </g>
    ${repeatShape(7, (index) => drawPine({ x: 1230 + index * 66, y: 1030, scale: 1.1 + index * 0.34, color: "#1c3524" }))}`;
}

export function drawPeloton() {
  const turbines = repeatShape(4, (index) => {
    const blades = repeatShape(
      3,
      (blade) =>
        `<path d="M-4 0 0-92 7-14Z" transform="rotate(${index * 37 + blade * 120})"/>`,
    );
    return `<g transform="translate(${880 + index * 190} ${230 + index * 22})" fill="#fff">
      <path d="M-3 0H3L7 280H-7Z"/>${blades}</g>`;
  });
  const riders = repeatShape(3, (row) =>
    repeatShape(6 - row, (index) =>
      drawCyclist({
        x: 60 + row * 110 + index * (235 + row * 70),
        y: 790 + row * 62,
        scale: 1.2 + row * 0.3,
        jersey: JERSEY_COLORS[(index + row * 2) % JERSEY_COLORS.length],
      }),
    ),
  );
  return `
    ${drawSky(["#3f86cf", "#93c4ea", "#e6f1f2"], 560)}
    ${drawGlow({ x: 260, y: 90, radius: 460, color: "#ffffff" })}
    ${drawRidge({ seed: 3, y: 420, amplitude: 36, colors: ["#8db2c4", "#d5e4dc", "#d5e4dc"] })}
    ${turbines}
    <path d="M0 500Q420 410 860 490T1600 470V1000H0Z" fill="#7fab5c"/>
    <path d="M0 560Q380 620 900 540T1600 560V1000H0Z" fill="#f0cf4a"/>
    <path d="M0 700Q700 610 1600 690V1000H0Z" fill="#6a9a45"/>
    <rect y="750" width="1600" height="200" fill="#666974"/>
    <path d="M0 756H1600M0 944H1600" stroke="#eeeadf" stroke-width="5"/>
    <rect y="950" width="1600" height="50" fill="#4a7a35"/>
    ${riders}`;
}

export function drawFinishStraight() {
  const bunting = repeatShape(34, (index) => {
    const x = index * 48;
    const y = 190 - ((x - 800) / 800) ** 2 * 140;
    return `<path transform="translate(${x} ${y}) rotate(${(800 - x) / 42})" d="M-24 0H24L0 52Z"
      fill="${JERSEY_COLORS[index % JERSEY_COLORS.length]}"/>`;
  });
  const spectators = repeatShape(84, (index) => {
    const row = Math.floor(index / 42);
    const x = (index % 42) * 39 + row * 18;
    const y = 650 + row * 30 + getNoise(index) * 18;
    return `<rect x="${x - 21}" y="${y + 14}" width="42" height="90" rx="17"
        fill="${["#27364a", "#b9483d", "#3d6b8c", "#d9a441", "#e9e4d6"][Math.floor(getNoise(index + 90) * 5)]}"/>
      <circle cx="${x}" cy="${y}" r="14" fill="${SKIN_COLORS[Math.floor(getNoise(index + 7) * 3)]}"/>`;
  });
  const barriers = repeatShape(
    8,
    (index) =>
      `<rect x="${index * 200}" y="735" width="200" height="80" fill="${index % 2 ? "#9dbbd1" : "#7ea3c0"}"/>`,
  );
  return `
    ${drawSky(["#7fa6cc", "#e9e2d4"], 760)}
    ${drawHouseRow({ y: 740, width: 178, wallColors: ["#d9755a", "#efc673", "#f0e4d0", "#79a3a8", "#c9605a", "#e8a96b"], roofColor: "#553c3a", windowColors: ["#3b4a5e", "#4d6078"] })}
    ${bunting}${spectators}${barriers}
    <rect y="815" width="1600" height="185" fill="#5f626d"/>
    <path d="M1150 815h44l110 185h-74Z" fill="#f4f1ea"/>
    ${drawCyclist({ x: 430, y: 890, scale: 1.8, jersey: "#2fa97c" })}
    ${drawCyclist({ x: 880, y: 945, scale: 2.15, jersey: "#ffd23f" })}`;
}
