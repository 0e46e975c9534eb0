import { OPERATOR } from "../../../src/workspaces/access.js";

/** Publishes `count` entries in turn and resolves to them, oldest first. */
export async function createEntries(editor, count) {
  const entries = [];
  for (let index = 1; index <= count; index += 1) {
    entries.push(await editor.createEntry({ headline: `Entry ${index}` }));
  }
  return entries;
}

export function pinEntry(server, entryId, isPinned = true) {
  return server.services.entries.setPinned({
    actor: OPERATOR,
    entryId,
    isPinned,
  });
}

export function updateTicker(server, tickerId, changes) {
  return server.services.tickers.updateTicker({
    actor: OPERATOR,
    tickerId,
    ...changes,
  });
}

export const getIds = (entries) => entries.map(({ id }) => id);
