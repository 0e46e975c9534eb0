export const queryKeys = {
  tickers: (workspaceId) => ["tickers", workspaceId],
  thread: (tickerId) => ["thread", tickerId],
  account: () => ["account"],
};
