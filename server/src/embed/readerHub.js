import { HEARTBEAT_INTERVAL_MS } from "@scenewire/contract/socket";
import { startLoop } from "../time.js";
import { createTickerFeed } from "./tickerFeed.js";

const CLOSE_CODE_NOT_FOUND = 4404;
const CLOSE_CODE_TRY_AGAIN = 1013;

/** Keeps one feed for each ticker that has readers in this process. */
export function createReaderHub({ clock, ...feedOptions }) {
  const { changeBus, logger } = feedOptions;
  const channelsByTickerId = new Map();
  const listFeeds = () =>
    [...channelsByTickerId.values()].map(({ feed }) => feed);

  changeBus.events.on("notification", ({ tickerId }) =>
    channelsByTickerId.get(tickerId)?.feed.refresh(),
  );
  changeBus.events.on("gap", () =>
    listFeeds().forEach((feed) => feed.refresh()),
  );

  const stopHeartbeats = startLoop({
    clock,
    intervalMs: HEARTBEAT_INTERVAL_MS,
    task: () => Promise.all(listFeeds().map((feed) => feed.sendHeartbeat())),
    onError: (error) => logger.error({ err: error }, "Reader heartbeat failed"),
  });

  function connectReader(socket, { tickerId, since, locale }) {
    const channel = channelsByTickerId.get(tickerId) ?? {
      feed: createTickerFeed({ tickerId, ...feedOptions }),
      socketCount: 0,
    };
    channelsByTickerId.set(tickerId, channel);
    channel.socketCount += 1;

    socket.once("close", () => {
      channel.feed.removeReader(socket);
      channel.socketCount -= 1;
      if (channel.socketCount > 0) return;
      channel.feed.close();
      channelsByTickerId.delete(tickerId);
    });

    channel.feed.addReader(socket, { since, locale }).catch((error) => {
      if (error.code === "not_found") return socket.close(CLOSE_CODE_NOT_FOUND);
      logger.warn({ err: error, tickerId }, "Reader subscription failed");
      socket.close(CLOSE_CODE_TRY_AGAIN);
    });
  }

  return { connectReader, close: stopHeartbeats };
}
