import sharp from "sharp";
import { HEIGHT, WIDTH } from "./shapes.js";

/** Rasterizes the SVG elements that `drawScene` returns to a JPEG. */
export function renderPicture(drawScene) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${drawScene()}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 85 }).toBuffer();
}
