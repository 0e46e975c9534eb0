const STATUS_ORDER = ["running", "scheduled", "ended"];
const COLLAPSED_ENDED_COUNT = 3;

function createTickerRow(ticker) {
  return { type: "ticker", key: ticker.id, ticker };
}

/** Folds a long Ended section, but never hides a ticker that has unsent work. */
function buildEndedRows(tickers, { isEndedExpanded, unsentByTickerId }) {
  const visibleTickers = tickers.filter(
    (ticker, index) =>
      index < COLLAPSED_ENDED_COUNT || unsentByTickerId.has(ticker.id),
  );
  const hiddenCount = tickers.length - visibleTickers.length;
  // The toggle takes a row itself, so hiding a single ticker gains nothing.
  if (hiddenCount <= 1) return tickers.map(createTickerRow);

  const toggleRow = { type: "endedToggle", key: "endedToggle", hiddenCount };
  return isEndedExpanded
    ? [...tickers.map(createTickerRow), toggleRow]
    : [...visibleTickers.map(createTickerRow), toggleRow];
}

function buildSectionRows(tickers, options) {
  return STATUS_ORDER.flatMap((status) => {
    const sectionTickers = tickers.filter((ticker) => ticker.status === status);
    if (sectionTickers.length === 0) return [];
    const rows =
      status === "ended"
        ? buildEndedRows(sectionTickers, options)
        : sectionTickers.map(createTickerRow);
    return [{ type: "statusHeading", key: status, status }, ...rows];
  });
}

/** Returns the active workspace's sections, followed by every other workspace as a closed group. */
export function buildTickerRows({ workspaces, activeWorkspace, ...options }) {
  const activeRows = activeWorkspace.tickers?.length
    ? buildSectionRows(activeWorkspace.tickers, options)
    : [{ type: "placeholder", key: "placeholder", workspace: activeWorkspace }];
  const otherRows = workspaces
    .filter((workspace) => workspace !== activeWorkspace)
    .map((workspace) => ({
      type: "workspace",
      key: workspace.workspaceId,
      workspace,
    }));

  if (otherRows.length === 0) return activeRows;
  return [
    ...activeRows,
    { type: "othersHeading", key: "othersHeading" },
    ...otherRows,
  ];
}

export function buildSearchRows(results) {
  return results.flatMap(({ workspace, tickers }) => [
    { type: "workspaceHeading", key: workspace.workspaceId, workspace },
    ...tickers.map(createTickerRow),
  ]);
}
