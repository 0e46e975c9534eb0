const TOKEN_KEY = "dev/token";

/** Stands in for the secure store, which has no browser implementation. */
export function createBrowserTokenStore() {
  return {
    read: async () => localStorage.getItem(TOKEN_KEY),
    write: async (token) => localStorage.setItem(TOKEN_KEY, token),
    clear: async () => localStorage.removeItem(TOKEN_KEY),
  };
}
