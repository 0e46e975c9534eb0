import {
  CLOSE_CODE_FORBIDDEN,
  CLOSE_CODE_SESSION_EXPIRED,
  HEARTBEAT_INTERVAL_MS,
} from "@scenewire/contract/socket";
import { z } from "zod";
import { idSchema } from "../validation.js";

const AUTH_TIMEOUT_MS = 5000;
const MAX_BUFFERED_BYTES = 1024 * 1024;
const CLOSE_CODE_TRY_AGAIN = 1013;
const CLOSE_CODE_AUTH_TIMEOUT = 4408;
const CLOSE_CODE_BY_ERROR_CODE = {
  session_expired: CLOSE_CODE_SESSION_EXPIRED,
  forbidden: CLOSE_CODE_FORBIDDEN,
};

const authMessageSchema = z.object({
  type: z.literal("auth"),
  token: z.string(),
});

function parseAuthToken(data) {
  try {
    return authMessageSchema.parse(JSON.parse(data)).token;
  } catch {
    return undefined;
  }
}

export default async function socketRoutes(app, { services, clock }) {
  // All subscribers are handed the same change objects, so each is serialized once.
  const jsonByMessage = new WeakMap();

  function sendMessage(socket, message) {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) return socket.terminate();
    if (!jsonByMessage.has(message)) {
      jsonByMessage.set(message, JSON.stringify(message));
    }
    socket.send(jsonByMessage.get(message));
  }

  app.get("/ws", { websocket: true }, (socket, request) => {
    // Not 4401: on a stalled link the token may be valid, and the app must not prompt for sign-in.
    let timer = clock.setTimeout(
      () => socket.close(CLOSE_CODE_AUTH_TIMEOUT),
      AUTH_TIMEOUT_MS,
    );

    function closeSocket(errorCode) {
      socket.close(CLOSE_CODE_BY_ERROR_CODE[errorCode] ?? CLOSE_CODE_TRY_AGAIN);
    }

    function scheduleHeartbeat() {
      timer = clock.setTimeout(() => {
        sendMessage(socket, { type: "heartbeat" });
        scheduleHeartbeat();
      }, HEARTBEAT_INTERVAL_MS);
    }

    async function subscribeSocket(token) {
      const unsubscribe = await services.memberFeed.subscribe({
        token,
        tickerId: idSchema.safeParse(request.query.ticker).data,
        onChanges: (changes) =>
          changes.forEach((change) => sendMessage(socket, change)),
        onEnd: closeSocket,
      });
      if (socket.readyState !== socket.OPEN) return unsubscribe();
      socket.once("close", unsubscribe);
      sendMessage(socket, { type: "ready" });
      scheduleHeartbeat();
    }

    socket.once("close", () => clock.clearTimeout(timer));
    socket.once("message", (data) => {
      clock.clearTimeout(timer);
      subscribeSocket(parseAuthToken(data)).catch((error) => {
        if (!(error.code in CLOSE_CODE_BY_ERROR_CODE)) {
          request.log.warn({ err: error }, "Socket subscription failed");
        }
        closeSocket(error.code);
      });
    });
  });
}
