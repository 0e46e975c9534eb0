const STATUS_ORDER = ["running", "scheduled", "ended"];

export function getOpenStatus(startsAt, now) {
  return startsAt > now ? "scheduled" : "running";
}

function reopenTicker(ticker, now) {
  return {
    ...ticker,
    status: getOpenStatus(ticker.startsAt, now),
    lockReason: "none",
    reopenedAt: ticker.lockReason === "none" ? ticker.reopenedAt : now,
  };
}

/** For each action, a function from `(ticker, now)` to the ticker after it. */
export const TICKER_TRANSITIONS = Object.freeze({
  start: (ticker, now) =>
    reopenTicker(
      { ...ticker, startsAt: ticker.startsAt > now ? now : ticker.startsAt },
      now,
    ),
  pause: (ticker, now) => ({
    ...ticker,
    status: getOpenStatus(ticker.startsAt, now),
    lockReason: "paused",
  }),
  resume: reopenTicker,
  end: (ticker) => ({ ...ticker, status: "ended", lockReason: "ended" }),
  archive: (ticker) => ({ ...ticker, status: "ended", lockReason: "archived" }),
});

export function applyTickerChanges(ticker, changes, now) {
  const {
    title = ticker.title,
    startsAt = ticker.startsAt,
    authorsHidden = ticker.authorsHidden,
  } = changes;
  const status =
    ticker.status === "ended" ? "ended" : getOpenStatus(startsAt, now);
  return { ...ticker, title, startsAt, authorsHidden, status };
}

/** Running (latest start first), then scheduled (soonest first), then ended (latest start first). */
export function compareTickers(first, second) {
  if (first.status !== second.status) {
    return (
      STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status)
    );
  }
  if (first.startsAt === second.startsAt) return first.id < second.id ? -1 : 1;
  const ascendingOrder = first.startsAt < second.startsAt ? -1 : 1;
  return first.status === "scheduled" ? ascendingOrder : -ascendingOrder;
}
