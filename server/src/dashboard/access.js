import { ApiError } from "../errors.js";
import { assertFound, getIdParameter } from "../web/requests.js";
import { assertAccess, getActor } from "../workspaces/access.js";

/** Requires a session, and sets `request.actor` for the workspace or ticker that the URL names. */
export async function requireMember(request, { tickers }) {
  const { session, params } = request;
  if (!session)
    throw new ApiError(
      "session_expired",
      "The session cookie is missing or expired",
    );
  if ("tickerId" in params) {
    const ticker = await tickers.findTicker(
      getIdParameter(request, "tickerId"),
    );
    assertFound(ticker);
    request.actor = getActor(session, ticker.workspaceId);
    request.ticker = ticker;
  } else if ("workspaceId" in params) {
    request.actor = getActor(session, getIdParameter(request, "workspaceId"));
  }
}

export async function requireDesk({ actor }) {
  assertAccess(actor, actor.workspaceId, "desk");
}
