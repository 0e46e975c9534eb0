// Renders the PNG files in assets/images from the two SVG files there.
import { fileURLToPath } from "node:url";
import sharp from "sharp";

const ICON_SIZE = 1024;
const FAVICON_SIZE = 96;
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

function getImagePath(fileName) {
  return fileURLToPath(
    new URL(`../assets/images/${fileName}`, import.meta.url),
  );
}

/** Resolves to a transparent ICON_SIZE square with the mark, `markSize` wide, at its centre. */
function renderMark(markSize) {
  return sharp(getImagePath("mark.svg"))
    .resize(markSize)
    .extend({
      top: (ICON_SIZE - markSize) / 2,
      right: (ICON_SIZE - markSize) / 2,
      bottom: (ICON_SIZE - markSize) / 2,
      left: (ICON_SIZE - markSize) / 2,
      background: TRANSPARENT,
    })
    .png()
    .toBuffer();
}

async function renderIcon(markSize) {
  return sharp(getImagePath("iconBackground.svg"))
    .composite([{ input: await renderMark(markSize) }])
    .png()
    .toBuffer();
}

const imagesByFileName = {
  // The App Store refuses an icon with an alpha channel.
  "icon.png": sharp(await renderIcon(660)).removeAlpha(),
  // Android launchers may mask everything outside a central circle of 66/108 of the width.
  "adaptiveIconForeground.png": sharp(await renderMark(460)),
  "adaptiveIconBackground.png": sharp(getImagePath("iconBackground.svg")),
  // Android 12 and later mask the splash image to a circle.
  "splash.png": sharp(await renderMark(800)),
  "favicon.png": sharp(await renderIcon(840)).resize(FAVICON_SIZE),
};

for (const [fileName, image] of Object.entries(imagesByFileName)) {
  await image.png({ compressionLevel: 9 }).toFile(getImagePath(fileName));
}
