import { HEARTBEAT_INTERVAL_MS } from "@scenewire/contract/socket";
import { sendFrame } from "../../embed/audience.js";
import { ApiError } from "../../errors.js";
import { startLoop } from "../../time.js";

/** The socket carries no data. It tells an open ticker page when to fetch itself again. */
export default async function liveRoutes(
  app,
  { services: { memberFeed }, settings, clock },
) {
  // A WebSocket handshake carries cookies and is not subject to CORS.
  async function requireSameOrigin({ headers: { origin, host } }) {
    if (origin !== settings.publicUrl && URL.parse(origin)?.host !== host) {
      throw new ApiError("forbidden", "The Origin header names another site");
    }
  }

  app.get(
    "/tickers/:tickerId/live",
    { websocket: true, onRequest: requireSameOrigin },
    async (socket, request) => {
      const sendMessage = (type) => sendFrame(socket, JSON.stringify({ type }));
      const unsubscribe = await memberFeed.subscribe({
        token: request.readCookie("session"),
        tickerId: request.ticker.id,
        onChanges: () => sendMessage("changed"),
        onEnd: () => socket.close(),
      });
      if (socket.readyState !== socket.OPEN) return unsubscribe();

      const stopHeartbeats = startLoop({
        clock,
        intervalMs: HEARTBEAT_INTERVAL_MS,
        task: () => sendMessage("heartbeat"),
        onError: () => socket.terminate(),
      });
      socket.once("close", unsubscribe).once("close", stopHeartbeats);
      // Covers the changes between the page's rendering and this subscription.
      sendMessage("changed");
    },
  );
}
