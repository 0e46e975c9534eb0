import { CHANGE_PAGE_SIZE } from "@scenewire/contract/limits";
import { ApiError } from "../errors.js";

/**
 * Turns the change bus's ids into records for each ticker's subscribers. Records are loaded once
 * per process, outside the request that wrote them, and in batches when changes pile up.
 */
export function createChangeFeed({ stores, changeBus, logger }) {
  const channelsByTickerId = new Map();

  function closeChannel(channel) {
    if (channelsByTickerId.get(channel.tickerId) === channel) {
      channelsByTickerId.delete(channel.tickerId);
    }
  }

  function reportGap(channel) {
    const subscribers = [...channel.subscribers];
    channel.subscribers.clear();
    closeChannel(channel);
    for (const subscriber of subscribers) subscriber.onGap();
  }

  async function loadChanges(tickerId, notifications) {
    const changes = [];
    if (notifications.some(({ type }) => type === "ticker.changed")) {
      const ticker = await stores.tickers.findTicker(tickerId);
      changes.push({ type: "ticker.changed", ticker });
    }

    const entryNotifications = notifications.filter(({ entryId }) => entryId);
    const entries = await stores.entryReads.listByIds(
      entryNotifications.map(({ entryId }) => entryId),
    );
    const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
    for (const { entryId, revision } of entryNotifications) {
      const entry = entriesById.get(entryId);
      // A newer revision waits for its own notification. Delivered early, its updatedAt would
      // move a client's cursor past changes that the client has not received.
      if (entry.revision === revision)
        changes.push({ type: "entry.changed", entry });
    }
    return changes;
  }

  async function drainChannel(channel) {
    channel.isDraining = true;
    try {
      while (channel.notifications.length > 0) {
        const batch = channel.notifications.splice(0, CHANGE_PAGE_SIZE);
        const changes = await loadChanges(channel.tickerId, batch);
        for (const subscriber of channel.subscribers)
          subscriber.onChanges(changes);
      }
    } catch (error) {
      logger.warn(
        { err: error, tickerId: channel.tickerId },
        "Change delivery failed",
      );
      reportGap(channel);
    }
    channel.isDraining = false;
  }

  changeBus.events.on("notification", (notification) => {
    const channel = channelsByTickerId.get(notification.tickerId);
    if (!channel) return;
    channel.notifications.push(notification);
    if (!channel.isDraining) drainChannel(channel);
  });

  changeBus.events.on("gap", () =>
    [...channelsByTickerId.values()].forEach(reportGap),
  );

  return {
    /**
     * Calls `subscriber.onChanges(changes)` for everything committed from now on, with entries in
     * commit order. If changes may have been missed, it calls `subscriber.onGap()` and ends the
     * subscription. Returns a function that unsubscribes.
     */
    subscribe(tickerId, subscriber) {
      if (!changeBus.isConnected()) {
        throw new ApiError("unavailable", "The change bus is disconnected");
      }
      const channel = channelsByTickerId.get(tickerId) ?? {
        tickerId,
        subscribers: new Set(),
        notifications: [],
        isDraining: false,
      };
      channelsByTickerId.set(tickerId, channel);
      channel.subscribers.add(subscriber);

      return function unsubscribe() {
        channel.subscribers.delete(subscriber);
        if (channel.subscribers.size === 0) closeChannel(channel);
      };
    },
  };
}
