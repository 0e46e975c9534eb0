import { STATUS_BY_ERROR_CODE } from "@scenewire/contract/errorCodes";
import { createDeferred, createPendingPromise, waitForMs } from "./promises.js";

export async function dropRequest() {
  throw new Error("Network Error");
}

export async function dropResponse(_request, deliver) {
  await deliver();
  throw new Error("Network Error");
}

export async function truncateResponse(_request, deliver) {
  const response = await deliver();
  return { ...response, data: response.data.slice(0, -10) };
}

export function stallRequest() {
  return createPendingPromise();
}

export function respondWith(status, body) {
  const data = typeof body === "string" ? body : JSON.stringify(body);
  return async () => ({ status, data });
}

export function respondWithHtml(status) {
  return respondWith(status, "<html><h1>Stadium Wi-Fi: sign in</h1></html>");
}

export function respondWithApiError(code) {
  const error = { code, message: "Injected by the test" };
  return respondWith(STATUS_BY_ERROR_CODE[code], { error });
}

/** Returns a `fault` that keeps its request in the network until `release` is called. */
export function createDelayedDelivery() {
  const { promise, resolve } = createDeferred();
  return {
    fault: (_request, deliver) => promise.then(deliver),
    release: resolve,
  };
}

/** A link of limited bandwidth. A request that is aborted in transit never arrives. */
export function createSlowLink({ clock, kbitPerSecond, roundTripMs }) {
  const waitForTransfer = (data) =>
    waitForMs(
      clock,
      roundTripMs / 2 + (Buffer.byteLength(data ?? "") * 8) / kbitPerSecond,
    );

  return async ({ config }, deliver) => {
    await waitForTransfer(config.data);
    if (config.signal.aborted) throw new Error("Request aborted");
    const response = await deliver();
    await waitForTransfer(response.data);
    return response;
  };
}
