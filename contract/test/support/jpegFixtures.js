import { createCipheriv } from "node:crypto";
import sharp from "sharp";

const APP1 = 0xe1;
const APP13 = 0xed;
const COM = 0xfe;
const CHANNEL_COUNT = 3;

/** A location name that fixtures store in free-text metadata. */
export const LOCATION_NAME = "Harbour Road Stadium";

const GPS_EXIF = {
  IFD3: {
    GPSLatitudeRef: "N",
    GPSLatitude: "52/1 30/1 52/1",
    GPSLongitudeRef: "E",
    GPSLongitude: "13/1 14/1 22/1",
  },
};

/**
 * Returns a sharp pipeline for a blue image with a red top-left quadrant, which reveals rotation and
 * mirroring. `noise` (0 to 1) makes the encoded file larger; `seed` (0 to 255) selects the noise.
 */
export function createImage({
  width = 64,
  height = 48,
  noise = 0,
  seed = 0,
} = {}) {
  const pixels = createSeededBytes(width * height * CHANNEL_COUNT, seed);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const color =
        x < width / 2 && y < height / 2 ? [220, 30, 30] : [30, 60, 200];
      const offset = (y * width + x) * CHANNEL_COUNT;
      for (let channel = 0; channel < CHANNEL_COUNT; channel += 1) {
        pixels[offset + channel] =
          pixels[offset + channel] * noise + color[channel] * (1 - noise);
      }
    }
  }
  return sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } });
}

/** Resolves to a JPEG without metadata, which sanitizeJpeg leaves unchanged. Takes createImage's options. */
export function createJpeg({ progressive = false, ...imageOptions } = {}) {
  return createImage(imageOptions).jpeg({ progressive }).toBuffer();
}

/** Resolves to a JPEG whose Exif names a camera and has no GPS tags. */
export function createExifJpeg({ orientation = 1, ...imageOptions } = {}) {
  return createImage(imageOptions)
    .withMetadata({ orientation })
    .withExif({ IFD0: { Make: "Example", Model: "Phone 1" } })
    .jpeg()
    .toBuffer();
}

/** Resolves to a JPEG with GPS coordinates in Exif, as a phone's camera writes it. */
export function createGpsExifJpeg({ orientation = 1, ...imageOptions } = {}) {
  return createImage(imageOptions)
    .withMetadata({ orientation })
    .withExif(GPS_EXIF)
    .jpeg()
    .toBuffer();
}

/** Resolves to a JPEG with GPS coordinates in XMP only. */
export async function createGpsXmpJpeg(imageOptions) {
  return insertSegments(await createJpeg(imageOptions), [
    createXmpSegment(
      "<rdf:Description><exif:GPSLatitude>52,30.87N</exif:GPSLatitude></rdf:Description>",
    ),
  ]);
}

/** Resolves to a JPEG with LOCATION_NAME in IPTC and in a comment, and no GPS tags. */
export async function createLocationNameJpeg(imageOptions) {
  return insertSegments(await createJpeg(imageOptions), [
    createIptcCitySegment(LOCATION_NAME),
    createSegment(COM, LOCATION_NAME),
  ]);
}

/** Resolves to a clean JPEG followed by a GPS-tagged one, as in a file with a gain map. */
export async function createGpsTrailerJpeg(imageOptions) {
  return Buffer.concat([
    await createJpeg(imageOptions),
    await createGpsExifJpeg(),
  ]);
}

/** Resolves to a JPEG that ends inside its scan data. */
export async function createTruncatedJpeg(imageOptions) {
  const jpeg = await createJpeg({ noise: 0.5, ...imageOptions });
  return Buffer.from(jpeg.subarray(0, Math.floor(jpeg.length * 0.75)));
}

/** Resolves to a PNG with GPS coordinates in Exif. */
export function createGpsPng(imageOptions) {
  return createImage(imageOptions).withExif(GPS_EXIF).png().toBuffer();
}

/** Returns `jpeg` with `segments` inserted after its SOI marker. */
export function insertSegments(jpeg, segments) {
  return Buffer.concat([jpeg.subarray(0, 2), ...segments, jpeg.subarray(2)]);
}

/** Returns a segment whose payload is the concatenation of `parts` (strings, arrays or buffers). */
export function createSegment(marker, ...parts) {
  const payload = Buffer.concat(parts.map((part) => Buffer.from(part)));
  const header = Buffer.from([0xff, marker, 0, 0]);
  header.writeUInt16BE(payload.length + 2, 2);
  return Buffer.concat([header, payload]);
}

export function createXmpSegment(description) {
  return createSegment(
    APP1,
    "http://ns.adobe.com/xap/1.0/\0",
    '<x:xmpmeta xmlns:x="adobe:ns:meta/">',
    '<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"',
    ' xmlns:exif="http://ns.adobe.com/exif/1.0/">',
    description,
    "</rdf:RDF></x:xmpmeta>",
  );
}

function createIptcCitySegment(city) {
  const record = [0x1c, 2, 90, 0, city.length, ...Buffer.from(city)];
  const resourceHeader = [0x04, 0x04, 0, 0, 0, 0, 0, record.length];
  return createSegment(
    APP13,
    "Photoshop 3.0\0",
    "8BIM",
    resourceHeader,
    record,
  );
}

// A cipher's key stream serves as a fast seeded random generator.
function createSeededBytes(byteLength, seed) {
  const cipher = createCipheriv(
    "aes-128-ctr",
    Buffer.alloc(16, seed),
    Buffer.alloc(16),
  );
  return cipher.update(Buffer.alloc(byteLength));
}
