/** Every error code that the API returns, with its HTTP status. */
export const STATUS_BY_ERROR_CODE = Object.freeze({
  wrong_credentials: 401,
  session_expired: 401,
  forbidden: 403,
  not_found: 404,
  ticker_closed: 409,
  entry_deleted: 409,
  already_published: 409,
  too_large: 413,
  validation_failed: 422,
  code_invalid: 422,
  image_invalid: 422,
  image_has_location: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
});
