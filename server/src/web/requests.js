import { resolveLocale } from "@scenewire/contract/locales";
import { ApiError } from "../errors.js";
import { idSchema } from "../validation.js";

export const HTML_TYPE = "text/html; charset=utf-8";

/** Returns the first supported language among `preferredTags`, then in Accept-Language. */
export function negotiateLocale(request, ...preferredTags) {
  return resolveLocale([
    ...preferredTags.filter((tag) => typeof tag === "string"),
    ...request.languages(),
  ]);
}

export function assertFound(record) {
  if (!record) throw new ApiError("not_found", "The page does not exist");
}

/** Returns the route parameter `name` as an id, or throws not_found. */
export function getIdParameter(request, name) {
  const id = idSchema.safeParse(request.params[name]).data;
  assertFound(id);
  return id;
}

/** Returns the HTTP status for `error`, and logs the error if the server is at fault. */
export function reportError(request, error) {
  const statusCode = error.statusCode ?? 500;
  if (statusCode >= 500) {
    request.log.error({ req: request, err: error }, "Request failed");
  }
  return statusCode;
}
