import { TRANSPORT_ERROR_CODES } from "../../../shared/libs/apiRequest.js";

/** Every value of `lastError` that is not an API error code. */
export const OUTBOX_ERROR_CODES = Object.freeze([
  ...TRANSPORT_ERROR_CODES,
  // The photo file is absent, truncated or unreadable.
  "photo_missing",
  // The stored record is corrupt, or has an unknown format version.
  "record_unreadable",
  // Reading the stored record threw. A later read may succeed.
  "record_read_failed",
]);

const RETRYABLE_CLIENT_STATUSES = [408, 429];

export class PhotoMissingError extends Error {
  constructor(fileName) {
    super(`Photo file "${fileName}" is absent, truncated or unreadable`);
    this.name = "PhotoMissingError";
    this.code = "photo_missing";
  }
}

/** True when repeating the same request cannot succeed until the editor acts. */
export function isPermanentError(error) {
  if (error instanceof PhotoMissingError) return true;
  const isClientError = error.status >= 400 && error.status < 500;
  return isClientError && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}
