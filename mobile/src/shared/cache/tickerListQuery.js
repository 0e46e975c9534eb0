import { queryKeys } from "./queryKeys.js";

/** Returns the query options for the `{ tickers, fetchedAt }` of `workspaceId`. */
export function getTickerListQuery({ api, tickerCache }, workspaceId) {
  return {
    queryKey: queryKeys.tickers(workspaceId),
    async queryFn({ signal }) {
      const { tickers } = await api.request({
        url: `/workspaces/${workspaceId}/tickers`,
        workspaceId,
        signal,
        isExpectedBody: (body) => Array.isArray(body.tickers),
      });
      return tickerCache.acceptFetchedList(workspaceId, tickers);
    },
  };
}
