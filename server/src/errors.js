import { STATUS_BY_ERROR_CODE } from "@scenewire/contract/errorCodes";

/**
 * An error with one of the contract's codes. `message` is returned and logged, so it never holds
 * user input. `fields` names the inputs that failed validation.
 */
export class ApiError extends Error {
  constructor(code, message, { cause, fields, retryAfterSeconds } = {}) {
    super(message, { cause });
    this.name = "ApiError";
    this.code = code;
    this.statusCode = STATUS_BY_ERROR_CODE[code];
    this.fields = fields;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function createFieldError(field, message) {
  return new ApiError("validation_failed", `${field}: ${message}`, {
    fields: [field],
  });
}

/** Returns the messages of `error` and its causes on one line, for the operator's terminal. */
export function describeError(error) {
  // A connection that fails on both IPv4 and IPv6 gives an AggregateError without a message.
  const causes = error.errors ?? (error.cause ? [error.cause] : []);
  return [error.message, ...causes.map(describeError)]
    .filter(Boolean)
    .join(": ");
}
