/** A refused photo. `code` is the API error code: "image_invalid" or "image_has_location". */
export class JpegError extends Error {
  constructor(code, message) {
    super(message);
    this.name = "JpegError";
    this.code = code;
  }
}

/** Throws an "image_invalid" JpegError with `message` unless `condition` holds. */
export function assertValidJpeg(condition, message) {
  if (!condition) {
    throw new JpegError("image_invalid", message);
  }
}
