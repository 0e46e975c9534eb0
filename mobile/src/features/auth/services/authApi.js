import { normalizeEmail } from "@scenewire/contract/text";

function isSignInBody(body) {
  return Boolean(body.token ?? body.challengeId);
}

function isAccountBody(body) {
  return Array.isArray(body.memberships);
}

/** Resolves to `{ token }`, or to `{ challengeId }` when the account has two-factor enabled. */
export function submitCredentials(api, { email, password }) {
  const data = { email: normalizeEmail(email), password };
  return api.request({
    method: "POST",
    url: "/auth/login",
    data,
    isExpectedBody: isSignInBody,
  });
}

export function submitMfaCode(api, { challengeId, code }) {
  return api.request({
    method: "POST",
    url: "/auth/mfa",
    data: { challengeId, code },
    isExpectedBody: isSignInBody,
  });
}

export function revokeToken(api, token) {
  return api.request({ method: "POST", url: "/auth/logout", token, data: {} });
}

export function fetchAccount(api, token) {
  return api.request({ url: "/me", token, isExpectedBody: isAccountBody });
}

export function updateAccountLocale(api, token, locale) {
  return api.request({
    method: "PATCH",
    url: "/me",
    token,
    data: { locale },
    isExpectedBody: isAccountBody,
  });
}
