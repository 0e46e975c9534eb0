/** A photo that cannot be attached. `code` is "image_invalid" or "storage_failed". */
class PhotoError extends Error {
  constructor(code, cause) {
    super(`Photo cannot be attached: ${code}`, { cause });
    this.name = "PhotoError";
    this.code = code;
  }
}

/** Resolves to the result of `operation`, or rejects with a PhotoError that has `code`. */
export async function runWithErrorCode(code, operation) {
  try {
    return await operation();
  } catch (error) {
    throw new PhotoError(code, error);
  }
}
