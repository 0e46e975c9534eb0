import assert from "node:assert/strict";
import { createEditor } from "../../support/apiClient.js";

/** A client with a cookie jar that submits forms as the page script does. Paths are under /dashboard. */
export async function openDashboard({ url }) {
  const cookies = new Map();
  const getCookieHeader = () => [...cookies.values()].join("; ");

  async function sendRequest(path, options = {}) {
    const response = await fetch(`${url}/dashboard${path}`, {
      ...options,
      redirect: "manual",
      headers: { cookie: getCookieHeader(), ...options.headers },
    });
    for (const header of response.headers.getSetCookie()) {
      cookies.set(header.split("=")[0], header.split(";")[0]);
    }
    return {
      status: response.status,
      headers: response.headers,
      text: await response.text(),
    };
  }

  const csrfToken = (await sendRequest("/sign-in")).text.match(
    /name="_csrf" value="([^"]+)"/,
  )[1];

  /** Resolves to `{ status, headers }` with either `location` or `message` and `fieldMessages`. */
  async function submitForm(path, fields) {
    const { text, ...response } = await sendRequest(path, {
      method: "POST",
      headers: { accept: "application/json" },
      body: new URLSearchParams({ _csrf: csrfToken, ...fields }),
    });
    return { ...response, ...JSON.parse(text) };
  }

  return {
    csrfToken,
    getCookieHeader,
    getPage: sendRequest,
    submitForm,
    signIn: ({ email, password }, query = "") =>
      submitForm(`/sign-in${query}`, { email, password }),
    isSignedIn: async () => (await sendRequest("/account")).status === 200,
  };
}

/** Signs in a new member of the fixture's workspace. `api` is the same member's API client. */
export async function signInMember(
  { server, editor: { workspaceId, tickerId } },
  role,
) {
  const api = await createEditor(server, { workspaceId, tickerId, role });
  const dashboard = await openDashboard(server);
  assert.equal((await dashboard.signIn(api.user)).status, 200);
  return { ...dashboard, api, user: api.user };
}

/** Resolves to the path, under /dashboard, of the link in the next message to `email`. */
export async function readMailedPath({ mailbox }, email) {
  const { text } = await mailbox.waitForMessage(email);
  return text.match(/^http\S+\/dashboard(\S+)$/m)[1];
}

export async function readMailedCode({ mailbox }, email) {
  return (await mailbox.waitForMessage(email)).text.match(/\d{6}/)[0];
}
