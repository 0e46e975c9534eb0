import { ApiError } from "../errors.js";
import { assertTickerAccess } from "../tickers/tickerService.js";

/** A tombstone records the deletion of an entry that never arrived. */
export function isTombstone(entry) {
  return entry.tickerId === null;
}

/** Throws unless the context's entry is the actor's own, or is new in a ticker of their workspace. */
export function assertAuthorAccess(actor, { entry, ticker }) {
  if (!entry && !ticker) {
    throw new ApiError("not_found", "The entry or its ticker does not exist");
  }
  if (ticker) assertTickerAccess(actor, ticker);
  if (entry && entry.authorId !== actor.userId) {
    throw new ApiError("forbidden", `Entry ${entry.id} has another author`);
  }
}
