import { QueryClient } from "@tanstack/react-query";
import axios from "axios";
import WebSocket from "ws";
import { startThreadSync } from "../../../mobile/src/features/thread/services/startThreadSync.js";
import { createDiskCache } from "../../../mobile/src/shared/cache/createDiskCache.js";
import { createThreadCache } from "../../../mobile/src/shared/cache/createThreadCache.js";
import { createTickerCache } from "../../../mobile/src/shared/cache/createTickerCache.js";
import { sendApiRequest } from "../../../mobile/src/shared/libs/apiRequest.js";
import { systemClock as clock } from "../../../mobile/src/shared/libs/systemClock.js";
import { launchHttpPhone } from "../../../mobile/test/node/support/httpPhone.js";

// The editor taps Try now, so that a test does not wait through real backoff delays.
const RETRY_INTERVAL_MS = 250;

/** Starts an editor whose phone runs the production outbox and has the thread of `ticker` open. */
export async function startFieldEditor({ cluster, account, ticker }) {
  const { getUrl } = cluster;
  const { user } = account;
  let { token } = account;
  const phone = await launchHttpPhone({ getUrl, user, token });
  const retryTimer = setInterval(phone.outbox.retryNow, RETRY_INTERVAL_MS);

  const http = axios.create({ proxy: false });
  const sendRequest = (options) =>
    sendApiRequest({ http, clock, token, baseURL: getUrl(), ...options });

  const queryClient = new QueryClient();
  const diskCache = createDiskCache({ storage: phone.storage });
  const threadCache = createThreadCache({ queryClient, diskCache, clock });

  function openThread() {
    return startThreadSync({
      api: { request: sendRequest },
      createSocket: (path) => new WebSocket(getUrl() + path),
      clock,
      threadCache,
      tickerCache: createTickerCache({ queryClient, diskCache, clock }),
      ticker,
      token,
      onStatusChange: (status) => editor.threadStatuses.push(status),
      onSessionExpired: () => editor.threadStatuses.push("expired"),
    });
  }

  const editor = {
    phone,
    ticker,
    sendRequest,
    threadStatuses: [],
    // `{ id, ticker, body, photoSha256 }` of each entry that should be public, in order.
    expectedEntries: [],
    getOpenThread: () => threadCache.getThread(ticker.id),

    async signIn() {
      const { challengeId } = await sendRequest({
        method: "POST",
        url: "/auth/login",
        data: { email: user.email, password: user.password },
      });
      const { text } = await cluster.mailbox.waitForMessage(user.email);
      ({ token } = await sendRequest({
        method: "POST",
        url: "/auth/mfa",
        data: { challengeId, code: text.match(/\d{6}/)[0] },
      }));
      phone.setSession({ userId: user.id, token });
      closeThread();
      closeThread = openThread();
    },

    stop() {
      clearInterval(retryTimer);
      closeThread();
      phone.outbox.stop();
      threadCache.reset();
    },
  };
  let closeThread = openThread();
  return editor;
}
