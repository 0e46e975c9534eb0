import { getActor } from "../workspaces/access.js";

/** The change feed for a signed-in member, which ends when their session or membership does. */
export function createMemberFeed({ changeFeed, changeBus, sessions, tickers }) {
  const subscriptions = new Set();

  changeBus.events.on(
    "notification",
    ({ type, sessionId, userId, workspaceId }) => {
      if (type === "session.ended") {
        for (const { session, end } of subscriptions) {
          if (session.id === sessionId) end("session_expired");
        }
      } else if (type === "membership.ended") {
        for (const { actor, end } of subscriptions) {
          if (actor.userId === userId && actor.workspaceId === workspaceId) {
            end("forbidden");
          }
        }
      }
    },
  );

  async function authorizeMember({ token, tickerId }) {
    const session = await sessions.authenticateToken(token);
    const ticker = tickerId && (await tickers.findTicker(tickerId));
    return { session, actor: getActor(session, ticker?.workspaceId) };
  }

  return {
    /**
     * Resolves to a function that unsubscribes, or rejects with session_expired, forbidden or
     * unavailable. `onEnd(errorCode)` is called with one of those if the subscription ends later.
     */
    async subscribe({ token, tickerId, onChanges, onEnd }) {
      const subscription = {
        ...(await authorizeMember({ token, tickerId })),
        end,
      };
      let isConfirmed = false;
      const leaveFeed = changeFeed.subscribe(tickerId, {
        onChanges(changes) {
          if (isConfirmed) onChanges(changes);
        },
        onGap: () => end("unavailable"),
      });
      subscriptions.add(subscription);

      function unsubscribe() {
        subscriptions.delete(subscription);
        leaveFeed();
      }

      function end(errorCode) {
        unsubscribe();
        onEnd(errorCode);
      }

      try {
        // Access that was revoked during the first check sent its notification too early.
        await authorizeMember({ token, tickerId });
      } catch (error) {
        unsubscribe();
        throw error;
      }
      isConfirmed = true;
      return unsubscribe;
    },
  };
}
