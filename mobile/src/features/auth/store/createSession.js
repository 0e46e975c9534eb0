import { createStore } from "zustand/vanilla";
import {
  fetchAccount,
  revokeToken,
  updateAccountLocale,
} from "../services/authApi.js";

const ACCOUNT_KEY = "session/v1/account";

// A user without a token is an expired session: writing continues and sending pauses.
const SIGNED_OUT = Object.freeze({
  token: null,
  user: null,
  memberships: [],
  selectedWorkspaceId: null,
  // Workspaces that the user was removed from, until they dismiss the notice.
  revokedWorkspaceNames: [],
  // A language chosen on the phone that the server has not stored yet.
  pendingLocale: null,
});

export function selectActiveMembership({ memberships, selectedWorkspaceId }) {
  return (
    memberships.find(
      ({ workspaceId }) => workspaceId === selectedWorkspaceId,
    ) ?? memberships[0]
  );
}

export function selectMembership({ memberships }, workspaceId) {
  return memberships.find(
    (membership) => membership.workspaceId === workspaceId,
  );
}

/** The signed-in account. `clearAccountCaches` runs whenever an account leaves the phone. */
export function createSession({
  api,
  storage,
  tokenStore,
  clearAccountCaches,
  reportError,
}) {
  const store = createStore(() => SIGNED_OUT);

  async function updateAccount(changes) {
    store.setState(changes);
    const account = { ...store.getState(), token: undefined };
    await storage
      .setItem(ACCOUNT_KEY, JSON.stringify(account))
      .catch(reportError);
  }

  async function readToken(userId) {
    try {
      const credential = JSON.parse(await tokenStore.read());
      // A kill during sign-in can leave one user's account record beside another's token.
      return credential?.userId === userId ? credential.token : null;
    } catch (error) {
      reportError(error);
      return null;
    }
  }

  async function load() {
    const account = JSON.parse(await storage.getItem(ACCOUNT_KEY));
    if (account)
      store.setState({ ...account, token: await readToken(account.user.id) });
  }

  async function signIn(token) {
    const { user, memberships } = await fetchAccount(api, token);
    await tokenStore.write(JSON.stringify({ userId: user.id, token }));
    if (store.getState().user?.id !== user.id) {
      store.setState(SIGNED_OUT);
      await clearAccountCaches();
    }
    await updateAccount({ token, user, memberships });
  }

  async function signOut() {
    const { token } = store.getState();
    await storage.removeItem(ACCOUNT_KEY);
    await tokenStore.clear();
    store.setState(SIGNED_OUT);
    // Offline, the server cannot be told. The token is off the phone and expires unused.
    if (token) revokeToken(api, token).catch(() => {});
    await clearAccountCaches();
  }

  /** Ignores a late 401 for a token that a new sign-in has already replaced. */
  function expireToken(token) {
    if (token !== store.getState().token) return;
    store.setState({ token: null });
    tokenStore.clear().catch(reportError);
  }

  /** Sends the pending language, if any, and loads the user and their memberships. */
  async function syncAccount() {
    const { token, pendingLocale } = store.getState();
    const account = pendingLocale
      ? await updateAccountLocale(api, token, pendingLocale)
      : await fetchAccount(api, token);

    const state = store.getState();
    if (state.token !== token) return account;
    const revoked = state.memberships.filter(
      ({ workspaceId }) => !selectMembership(account, workspaceId),
    );
    await updateAccount({
      user: account.user,
      memberships: account.memberships,
      revokedWorkspaceNames: [
        ...state.revokedWorkspaceNames,
        ...revoked.map(({ workspaceName }) => workspaceName),
      ],
      pendingLocale:
        state.pendingLocale === pendingLocale ? null : state.pendingLocale,
    });
    return account;
  }

  return {
    store,
    load,
    signIn,
    signOut,
    expireToken,
    syncAccount,
    selectWorkspace: (selectedWorkspaceId) =>
      updateAccount({ selectedWorkspaceId }),
    selectLocale: (pendingLocale) => updateAccount({ pendingLocale }),
    dismissRevocations: () => updateAccount({ revokedWorkspaceNames: [] }),
  };
}
