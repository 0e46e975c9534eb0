import { EventEmitter, once } from "node:events";
import WebSocket from "ws";

const WAIT_TIMEOUT_MS = 20_000;

/**
 * Connects to a ticker as a reader, and resolves once subscribed. `htmlById` holds the entries as
 * the page's script would, and `messages` every message received.
 */
export async function connectReader({ url, tickerId, ...query }) {
  const { since = "", lang = "en" } = query;
  const socket = new WebSocket(
    `${url}/embed/${tickerId}/live?${new URLSearchParams({ since, lang })}`,
  );
  const events = new EventEmitter();

  const reader = {
    messages: [],
    htmlById: new Map(),
    cursor: since,
    closeCode: undefined,
    close: () => socket.terminate(),

    /** Resolves once `isDone()` holds; rejects if the socket closes first. */
    async waitUntil(isDone) {
      const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
      while (!isDone()) {
        if (reader.closeCode)
          throw new Error(`The socket closed with code ${reader.closeCode}`);
        await once(events, "change", { signal });
      }
    },
  };

  function applyMessage({ type, cursor, entries }) {
    if (type === "snapshot") reader.htmlById.clear();
    else if (type !== "changes" || cursor <= reader.cursor) return;
    reader.cursor = cursor;
    for (const { id, html } of entries) {
      if (html) reader.htmlById.set(id, html);
      else reader.htmlById.delete(id);
    }
  }

  socket.on("message", (data) => {
    reader.messages.push(JSON.parse(data));
    applyMessage(reader.messages.at(-1));
    events.emit("change");
  });
  socket.on("close", (code) => {
    reader.closeCode = code;
    events.emit("change");
  });
  // "close" follows every error.
  socket.on("error", () => {});

  await reader.waitUntil(() =>
    reader.messages.some(({ type }) => type === "changes"),
  );
  return reader;
}

/** Loads the readers' page. `htmlById` holds its entries from top to bottom. */
export async function loadEmbed({ url, tickerId }, query, headers) {
  const response = await fetch(
    `${url}/embed/${tickerId}?${new URLSearchParams(query)}`,
    { headers },
  );
  const html = await response.text();
  const articles = [
    ...html.matchAll(
      /<article class="entry" id="entry-([^"]+)".*?<\/article>/gs,
    ),
  ];
  return {
    status: response.status,
    headers: response.headers,
    html,
    htmlById: new Map(articles.map(([article, id]) => [id, article])),
    entryIds: articles.map(([, id]) => id),
    cursor: html.match(/data-cursor="([^"]+)"/)?.[1],
    structuredData: JSON.parse(
      html.match(/ld\+json">(.*?)<\/script>/s)?.[1] ?? null,
    ),
  };
}
