import {
  createChallengeStore,
  createRateLimitStore,
  createSessionStore,
  createUserStore,
} from "./accountStores.js";
import { createEntryReadStore, createEntryWriteStore } from "./entryStores.js";
import { createPhotoStore } from "./photoStores.js";
import { createTickerStore, createWorkspaceStore } from "./tickerStores.js";

export function createTables() {
  return {
    accounts: new Map(),
    sessions: new Map(),
    challenges: new Map(),
    counters: new Map(),
    workspaces: new Map(),
    tickers: new Map(),
    cursors: new Map(),
    entries: new Map(),
    idempotencyKeys: new Set(),
    photos: new Map(),
    uploadFiles: new Map(),
    photoFiles: new Map(),
  };
}

/** The server's stores over `tables`, as far as the API's routes and seeding need them. */
export function createMemoryStores(options) {
  return {
    users: createUserStore(options),
    sessions: createSessionStore(options),
    challenges: createChallengeStore(options),
    rateLimits: createRateLimitStore(options),
    workspaces: createWorkspaceStore(options),
    tickers: createTickerStore(options),
    entryReads: createEntryReadStore(options),
    entryWrites: createEntryWriteStore(options),
    photos: createPhotoStore(options),
    checkHealth: async () => {},
  };
}
