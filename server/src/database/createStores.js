import { createChallengeStore } from "../accounts/challengeStore.js";
import { createRateLimitStore } from "../accounts/rateLimitStore.js";
import { createSessionStore } from "../accounts/sessionStore.js";
import { createUserStore } from "../accounts/userStore.js";
import { createEntryReadStore } from "../entries/entryReadStore.js";
import { createEntryWriteStore } from "../entries/entryWriteStore.js";
import { createPhotoStore } from "../photos/photoStore.js";
import { createTickerStore } from "../tickers/tickerStore.js";
import { createWorkspaceStore } from "../workspaces/workspaceStore.js";

export function createStores({ database }) {
  return {
    users: createUserStore({ database }),
    sessions: createSessionStore({ database }),
    challenges: createChallengeStore({ database }),
    rateLimits: createRateLimitStore({ database }),
    workspaces: createWorkspaceStore({ database }),
    tickers: createTickerStore({ database }),
    entryReads: createEntryReadStore({ database }),
    entryWrites: createEntryWriteStore({ database }),
    photos: createPhotoStore({ database }),
    checkHealth: () => database.query("SELECT 1"),
  };
}
