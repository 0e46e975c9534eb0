import { QueryClient } from "@tanstack/react-query";
import axios from "axios";
import WebSocket from "ws";
import { startThreadSync } from "../../../src/features/thread/services/startThreadSync.js";
import { createDiskCache } from "../../../src/shared/cache/createDiskCache.js";
import { createThreadCache } from "../../../src/shared/cache/createThreadCache.js";
import { createTickerCache } from "../../../src/shared/cache/createTickerCache.js";
import { sendApiRequest } from "../../../src/shared/libs/apiRequest.js";
import { systemClock as clock } from "../../../src/shared/libs/systemClock.js";

/** The production thread sync of `ticker`, over real HTTP and sockets to `getUrl()`. */
export function createHttpThread({ getUrl, getToken, storage, ticker }) {
  const http = axios.create({ proxy: false });
  const queryClient = new QueryClient();
  const diskCache = createDiskCache({ storage });
  const threadCache = createThreadCache({ queryClient, diskCache, clock });
  const tickerCache = createTickerCache({ queryClient, diskCache, clock });
  const statuses = [];
  let stopThreadSync;

  function sendRequest(options) {
    const connection = { http, clock, token: getToken(), baseURL: getUrl() };
    return sendApiRequest({ ...connection, ...options });
  }

  return {
    statuses,
    sendRequest,
    getEntries: () => threadCache.getThread(ticker.id).entries,

    /** Starts the sync with the current token, replacing a running one. */
    startSync() {
      stopThreadSync?.();
      stopThreadSync = startThreadSync({
        api: { request: sendRequest },
        createSocket: (path) => new WebSocket(getUrl() + path),
        clock,
        threadCache,
        tickerCache,
        ticker,
        token: getToken(),
        onStatusChange: (status) => statuses.push(status),
        onSessionExpired: () => statuses.push("expired"),
      });
    },

    stopSync() {
      stopThreadSync();
      threadCache.reset();
    },
  };
}
