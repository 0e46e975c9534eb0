// Stands in for expo-image-manipulator, on sharp. Like the native module, it turns an image upright
// when it loads it, resizes to any size, and adds metadata of its own when it saves.
import { File } from "expo-file-system";
import { Platform } from "react-native";
import { writeCacheFile } from "../files.js";
import { openImage } from "../images.js";

export const SaveFormat = { JPEG: "jpeg" };

export const imageManipulator = {
  reset() {
    this.unreleasedObjects = new Set();
    this.saveOptions = null;
    /** Changes the encoder's output, to imitate a fault. */
    this.transformOutput = (bytes) => bytes;
  },
};

class SharedObject {
  constructor() {
    imageManipulator.unreleasedObjects.add(this);
  }

  release() {
    imageManipulator.unreleasedObjects.delete(this);
  }

  assertNotReleased() {
    if (!imageManipulator.unreleasedObjects.has(this)) {
      throw new Error("Cannot use shared object that was already released");
    }
  }
}

class Context extends SharedObject {
  constructor(uri) {
    super();
    this.uri = uri;
  }

  resize(size) {
    this.size = size;
    return this;
  }

  async renderAsync() {
    this.assertNotReleased();
    const image = await openImage(await new File(this.uri).bytes());
    const bitmap = await image
      .autoOrient()
      .resize({ ...this.size, fit: "fill" })
      .raw()
      .toBuffer({ resolveWithObject: true });
    return new ImageRef(bitmap);
  }
}

class ImageRef extends SharedObject {
  constructor(bitmap) {
    super();
    this.bitmap = bitmap;
  }

  get width() {
    this.assertNotReleased();
    return this.bitmap.info.width;
  }

  get height() {
    this.assertNotReleased();
    return this.bitmap.info.height;
  }

  async saveAsync(options) {
    this.assertNotReleased();
    imageManipulator.saveOptions = options;
    const bytes = imageManipulator.transformOutput(
      await encodeBitmap(this.bitmap, options),
    );
    return { uri: writeCacheFile("ImageManipulator", bytes) };
  }
}

/** iOS writes an Exif segment. Android appends a second JPEG, the gain map. */
async function encodeBitmap({ data, info }, { format, compress }) {
  const image = await openImage(data, { raw: info });
  image.toFormat(format, { quality: compress * 100 });
  if (Platform.OS === "ios") {
    return image.withExif({ IFD2: { ColorSpace: "1" } }).toBuffer();
  }
  const gainMap = await image.clone().greyscale().toBuffer();
  return Uint8Array.from([...(await image.toBuffer()), ...gainMap]);
}

export const ImageManipulator = { manipulate: (uri) => new Context(uri) };
