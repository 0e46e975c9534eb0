import { Buffer } from "node:buffer";

export function importJpegFixtures() {
  return nodeRuntime.importFile("contract/test/support/jpegFixtures.js");
}

/** Resolves to a sharp pipeline for `bytes`. */
export async function openImage(bytes, options = {}) {
  const { default: sharp } = await nodeRuntime.importPackage("sharp");
  return sharp(Buffer.from(bytes), options);
}

export async function readImageMetadata(bytes) {
  const image = await openImage(bytes);
  return image.metadata();
}

/** Resolves to the position of the fixtures' red quadrant in the stored pixels. */
export async function findRedQuadrant(bytes) {
  const image = await openImage(bytes);
  const redLevels = await image
    .resize(2, 2, { fit: "fill" })
    .extractChannel("red")
    .raw()
    .toBuffer();
  const quadrants = ["top left", "top right", "bottom left", "bottom right"];
  return quadrants[redLevels.indexOf(Math.max(...redLevels))];
}
