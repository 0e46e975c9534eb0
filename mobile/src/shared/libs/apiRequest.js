import { STATUS_BY_ERROR_CODE } from "@scenewire/contract/errorCodes";

const DEFAULT_TIMEOUT_MS = 20_000;

/** ApiError codes for a request that got no response from the API. */
export const TRANSPORT_ERROR_CODES = Object.freeze([
  "network",
  "timeout",
  "unexpected_response",
]);

/**
 * `code` is an API error code, one of TRANSPORT_ERROR_CODES, or "aborted".
 * `status` is null unless the API itself sent the error.
 */
export class ApiError extends Error {
  constructor(code, status = null) {
    super(`API request failed with code "${code}"`);
    this.name = "ApiError";
    this.code = code;
    this.status = status;
  }
}

/**
 * Sends one request on the axios instance `http` and resolves to its JSON body.
 * Rejects with an ApiError. Other options (method, url, params, data) go to axios.
 *
 * `timeoutMs` covers the whole exchange, including both bodies. A 2xx body must
 * satisfy `isExpectedBody`, because captive portals and proxies also answer 200.
 */
export async function sendApiRequest({
  http,
  clock,
  token,
  workspaceId,
  headers,
  signal,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  isExpectedBody = () => true,
  ...requestConfig
}) {
  if (signal?.aborted) throw new ApiError("aborted");

  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = clock.setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener("abort", abortRequest);

  let response;
  try {
    response = await http.request({
      ...requestConfig,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(workspaceId && { "X-Workspace": workspaceId }),
        ...headers,
      },
      signal: controller.signal,
      validateStatus: () => true,
    });
  } catch {
    // The axios error is not kept as a cause: it holds the token and the entry text.
    if (signal?.aborted) throw new ApiError("aborted");
    throw new ApiError(controller.signal.aborted ? "timeout" : "network");
  } finally {
    clock.clearTimeout(timer);
    signal?.removeEventListener("abort", abortRequest);
  }
  return parseResponse(response, isExpectedBody);
}

function parseResponse({ status, data }, isExpectedBody) {
  const isSuccess = status >= 200 && status < 300;
  const isJsonObject = typeof data === "object" && data !== null;
  if (isSuccess && isJsonObject && isExpectedBody(data)) return data;

  const code = data?.error?.code;
  if (status >= 400 && Object.keys(STATUS_BY_ERROR_CODE).includes(code)) {
    throw new ApiError(code, status);
  }
  throw new ApiError("unexpected_response");
}
