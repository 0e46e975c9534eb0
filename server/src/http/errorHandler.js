import { ApiError } from "../errors.js";

function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) {
    return new ApiError("too_large", "The request body is too large");
  }
  // Fastify's messages may quote the request, so only the code is passed on.
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(
      "validation_failed",
      `Malformed request (${error.code ?? error.name})`,
    );
  }
  return new ApiError("internal_error", "Internal server error");
}

export function handleError(error, request, reply) {
  const { statusCode, code, message, retryAfterSeconds } =
    convertToApiError(error);
  if (statusCode >= 500) {
    request.log.error({ req: request, err: error }, "Request failed");
  } else {
    request.log.info({ req: request, code }, "Request refused");
  }
  if (retryAfterSeconds) reply.header("retry-after", retryAfterSeconds);
  reply
    .code(statusCode)
    .header("cache-control", "no-store")
    .send({ error: { code, message } });
}
