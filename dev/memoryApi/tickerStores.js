/** Returns `now`, or one millisecond after `previous` if `now` is not later. */
export function getNextTimestamp(previous, now) {
  return now > previous
    ? now
    : new Date(Date.parse(previous) + 1).toISOString();
}

export function createWorkspaceStore({ tables: { workspaces }, notify }) {
  return {
    async insertWorkspace({ id, name }) {
      workspaces.set(id, { id, name, rolesByUserId: new Map() });
    },

    async findWorkspace(id) {
      return workspaces.has(id)
        ? { id, name: workspaces.get(id).name }
        : undefined;
    },

    async saveMembership({ workspaceId, userId, role, validate }) {
      const { rolesByUserId } = workspaces.get(workspaceId);
      validate?.(
        [...rolesByUserId].map((member) => ({
          userId: member[0],
          role: member[1],
        })),
      );
      if (role === null) {
        rolesByUserId.delete(userId);
        notify({ type: "membership.ended", userId, workspaceId });
      } else {
        rolesByUserId.set(userId, role);
      }
    },
  };
}

export function createTickerStore({ tables: { tickers, cursors }, notify }) {
  function saveTicker(ticker) {
    tickers.set(ticker.id, {
      ...ticker,
      acceptingEntries: ticker.lockReason === "none",
    });
    return tickers.get(ticker.id);
  }

  return {
    async insertTicker(ticker, now) {
      cursors.set(ticker.id, now);
      return saveTicker({
        ...ticker,
        lockReason: "none",
        reopenedAt: null,
        updatedAt: now,
      });
    },

    findTicker: async (id) => tickers.get(id),

    listTickers: async (workspaceId) =>
      [...tickers.values()].filter(
        (ticker) => ticker.workspaceId === workspaceId,
      ),

    listDueTickers: async (now) =>
      [...tickers.values()].filter(
        ({ status, startsAt }) => status === "scheduled" && startsAt <= now,
      ),

    async updateTicker(ticker, now) {
      if (tickers.get(ticker.id).updatedAt !== ticker.updatedAt)
        return undefined;
      const savedTicker = saveTicker({
        ...ticker,
        updatedAt: getNextTimestamp(ticker.updatedAt, now),
      });
      notify({ type: "ticker.changed", tickerId: ticker.id });
      return savedTicker;
    },
  };
}
