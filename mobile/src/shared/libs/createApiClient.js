import { sendApiRequest } from "./apiRequest.js";

/** True when `error` means that no response came from the API. */
export function isUnreachableError(error) {
  return error.status === null;
}

/** Sends reads and account requests with the session's token, and reports its expiry. */
export function createApiClient({ http, clock, getToken, onSessionExpired }) {
  async function request({ token = getToken(), ...options }) {
    try {
      return await sendApiRequest({ http, clock, token, ...options });
    } catch (error) {
      if (error.code === "session_expired") onSessionExpired(token);
      throw error;
    }
  }

  return { request };
}
