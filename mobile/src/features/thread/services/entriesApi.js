/** Fetches one page of `ticker`. `params` is empty, `{ before }` or `{ since }`. */
export function fetchEntryPage(api, { ticker, params, signal }) {
  return api.request({
    url: `/tickers/${ticker.id}/entries`,
    workspaceId: ticker.workspaceId,
    params,
    signal,
    isExpectedBody: (body) => Array.isArray(body.entries),
  });
}
