import {
  defineGradient,
  drawGlow,
  drawHouseRow,
  drawSky,
  getNoise,
  repeatShape,
} from "./shapes.js";

const CROWD_COLORS = ["#e8483b", "#f4f1ea", "#c23a31", "#39456b", "#e8b48f"];

function drawFloodlight(x) {
  const lamps = repeatShape(
    12,
    (index) =>
      `<circle cx="${x - 39 + (index % 4) * 26}" cy="${124 + Math.floor(index / 4) * 26}" r="10" fill="#fff"/>`,
  );
  return `<path d="M${x - 5} 180h10l7 240h-24Z" fill="#151a30"/>
    ${drawGlow({ x, y: 150, radius: 340, color: "#dfeaff" })}${lamps}`;
}

function drawFootballer(index) {
  const y = 690 + index * 19;
  const stride = 8 + getNoise(index + 3) * 12;
  return `
    <g transform="translate(${160 + ((index * 0.382) % 1) * 1300} ${y}) scale(${(y - 430) / 290})" stroke-linecap="round" fill="none">
      <ellipse rx="26" ry="4" fill="#000" opacity=".22"/>
      <path d="M${-stride} -3-5-17-2-32M${stride} -2 9-18 2-32M-8-56-17-40M8-56 18-44" stroke="#d99c73" stroke-width="5.5"/>
      <path d="M-9-38H9L11-25H-10Z" fill="#161b2b"/>
      <rect x="-10" y="-61" width="20" height="26" rx="5" fill="${index % 2 ? "#e8483b" : "#f4f1ea"}"/>
      <circle cy="-69" r="7" fill="#d99c73"/>
    </g>`;
}

export function drawStadium() {
  const crowd = repeatShape(1400, (index) => {
    const row = Math.floor(index / 100);
    return `<circle cx="${(index % 100) * 16 + getNoise(index) * 12}" cy="${418 + row * 13.5}" r="5"
      opacity="${0.25 + row * 0.05}" fill="${CROWD_COLORS[Math.floor(getNoise(index + 5) * 5)]}"/>`;
  });
  const stripes = repeatShape(
    8,
    (index) =>
      `<path d="M${index * 200} 630h100L${index * 440 - 740} 1000h-220Z" fill="#fff" opacity=".07"/>`,
  );
  return `
    ${drawSky(["#111a3d", "#3b3f7d", "#c9708a"], 420)}
    ${drawFloodlight(270)}${drawFloodlight(1330)}
    <path d="M0 350Q800 410 1600 350V640H0Z" fill="#12162a"/>
    ${crowd}
    <rect y="602" width="1600" height="30" fill="#c23a31"/>
    ${defineGradient("pitch", ["#5aa64b", "#26683a"])}
    <rect y="630" width="1600" height="370" fill="url(#pitch)"/>${stripes}
    <g fill="none" stroke="#fff" stroke-width="4" opacity=".75">
      <path d="M0 650H1600M800 650V1000"/><ellipse cx="800" cy="800" rx="300" ry="72"/>
    </g>
    ${repeatShape(13, drawFootballer)}
    <circle cx="742" cy="872" r="11" fill="#fff"/>`;
}

function drawLitBoat({ x, y, scale }) {
  const bulbs = repeatShape(21, (index) => {
    const bulb = { x: (index - 10) * 13, y: -250 + Math.abs(index - 10) * 22 };
    return `${drawGlow({ ...bulb, radius: 20, color: "#ffd27a" })}
      <circle cx="${bulb.x}" cy="${bulb.y}" r="3.5" fill="#fff6dc"/>`;
  });
  return `
    <g transform="translate(${x} ${y}) scale(${scale})">
      <path d="M-6-222V-48H-104ZM6-200V-48H92Z" fill="#f6dcb8" opacity=".85"/>
      <path d="M-2-250H2V-30H146L108 8H-116L-136-30H-2Z" fill="#0d1128"/>${bulbs}
    </g>`;
}

export function drawHarbour() {
  const stars = repeatShape(
    70,
    (index) =>
      `<circle cx="${getNoise(index) * 1600}" cy="${getNoise(index + 99) * 260}" r="1.8" fill="#fff" opacity="${getNoise(index + 7)}"/>`,
  );
  const reflections = repeatShape(420, (index) => {
    const depth = getNoise(index + 500) ** 2;
    return `<rect x="${getNoise(index) * 1640 - 40}" y="${630 + depth * 370}" width="${18 + depth * 80}" height="4" rx="2"
      fill="${index % 3 ? "#ffcf7d" : "#f08f86"}" opacity="${0.6 - depth * 0.5}"/>`;
  });
  return `
    ${drawSky(["#141b47", "#4b3f86", "#d9788a", "#f9b87f"], 620)}${stars}
    ${drawHouseRow({ y: 606, width: 100, wallColors: ["#2b2550", "#3a2c5a", "#232048"], roofColor: "#171535", windowColors: ["#ffd27a", "#ffe6ad", "#1a1840"] })}
    ${defineGradient("water", ["#493a72", "#10163a"])}
    <rect y="606" width="1600" height="394" fill="url(#water)"/>
    <rect y="602" width="1600" height="22" fill="#12122e"/>
    ${reflections}
    ${drawLitBoat({ x: 1330, y: 740, scale: 1 })}
    ${drawLitBoat({ x: 300, y: 790, scale: 1.25 })}
    ${drawLitBoat({ x: 850, y: 900, scale: 1.9 })}`;
}
