/** Returns the text for an error `code`. A code from a newer server gets a general text. */
export function translateError(t, code) {
  return t([`errors.${code}`, "errors.unknown"]);
}
