import { randomUUID } from "node:crypto";
import { z } from "zod";
import { retryOnConflict } from "../database/retryOnConflict.js";
import { ApiError } from "../errors.js";
import { getTimestamp } from "../time.js";
import {
  createNameSchema,
  parseInput,
  timestampSchema,
} from "../validation.js";
import { assertAccess } from "../workspaces/access.js";
import {
  applyTickerChanges,
  compareTickers,
  getOpenStatus,
  TICKER_TRANSITIONS,
} from "./tickerRules.js";

export const TICKER_TITLE_MAX_LENGTH = 200;

const newTickerSchema = z.object({
  title: createNameSchema(TICKER_TITLE_MAX_LENGTH),
  startsAt: timestampSchema.optional(),
  authorsHidden: z.boolean().optional(),
});
const tickerChangesSchema = newTickerSchema.partial();
const actionSchema = z.object({
  action: z.enum(Object.keys(TICKER_TRANSITIONS)),
});

/** Throws not_found if `ticker` is undefined, and forbidden if `actor` lacks `minimumRole` for it. */
export function assertTickerAccess(actor, ticker, minimumRole) {
  if (!ticker) throw new ApiError("not_found", "The ticker does not exist");
  assertAccess(actor, ticker.workspaceId, minimumRole);
}

export function createTickerService({ stores, workspaces, clock }) {
  function changeTicker({ actor, tickerId }, transition) {
    return retryOnConflict(async () => {
      const ticker = await stores.tickers.findTicker(tickerId);
      assertTickerAccess(actor, ticker, "desk");
      const now = getTimestamp(clock);
      return stores.tickers.updateTicker(transition(ticker, now), now);
    });
  }

  return {
    /** Checks no access: the readers' page needs no account. */
    findTicker: (tickerId) => stores.tickers.findTicker(tickerId),

    async listTickers({ actor, workspaceId }) {
      assertAccess(actor, workspaceId);
      const tickers = await stores.tickers.listTickers(workspaceId);
      return tickers.sort(compareTickers);
    },

    async createTicker({ actor, workspaceId, ...input }) {
      assertAccess(actor, workspaceId, "desk");
      const now = getTimestamp(clock);
      const {
        title,
        startsAt = now,
        authorsHidden = false,
      } = parseInput(newTickerSchema, input);
      await workspaces.getWorkspace(workspaceId);
      const status = getOpenStatus(startsAt, now);
      return stores.tickers.insertTicker(
        {
          id: randomUUID(),
          workspaceId,
          title,
          status,
          authorsHidden,
          startsAt,
        },
        now,
      );
    },

    async updateTicker({ actor, tickerId, ...input }) {
      const changes = parseInput(tickerChangesSchema, input);
      return changeTicker({ actor, tickerId }, (ticker, now) =>
        applyTickerChanges(ticker, changes, now),
      );
    },

    async changeTickerState({ actor, tickerId, action }) {
      parseInput(actionSchema, { action });
      return changeTicker({ actor, tickerId }, TICKER_TRANSITIONS[action]);
    },

    /** A ticker that changes concurrently is left for the next run. */
    async startDueTickers() {
      const now = getTimestamp(clock);
      for (const ticker of await stores.tickers.listDueTickers(now)) {
        await stores.tickers.updateTicker(
          { ...ticker, status: "running" },
          now,
        );
      }
    },
  };
}
