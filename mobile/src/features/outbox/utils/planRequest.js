import { getRequestedState, hasContent, mergeContent } from "./entryChanges.js";

/**
 * Plans the next write for one entry from all of its queued items, oldest first.
 * Returns `{ item, method, url, data, photo }`. The request uses the idempotency
 * key of `item` and completes only that item. `photo` must be uploaded first.
 *
 * Every PUT carries the newest content, so superseded text and photos are never
 * published. Later items are still sent under their own keys, because the server
 * ignores this request if an earlier attempt was applied.
 */
export function planRequest(entryItems) {
  const [item] = entryItems;
  const url = `/entries/${item.entryId}`;

  if (item.op === "delete") return { item, method: "DELETE", url };
  if (entryItems.some(hasContent)) {
    return { item, method: "PUT", url, ...planUpsert(entryItems) };
  }

  // A photo removal precedes a queued publish, which would expose the photo.
  const removal = entryItems.find(({ op }) => op === "removeImage");
  if (removal) return { item: removal, method: "DELETE", url: `${url}/image` };
  return { item, method: "POST", url: `${url}/publish`, data: {} };
}

function planUpsert(entryItems) {
  const [item] = entryItems;
  const { text, photo, imageAlt } = mergeContent(entryItems);
  return {
    photo,
    data: {
      tickerId: item.tickerId,
      clientCreatedAt: item.createdAt,
      clientSeq: item.seq,
      ...text,
      ...planState(entryItems),
      ...(photo === null ? { imagePath: null } : { imageAlt }),
    },
  };
}

// A later draft or due time accompanies the newest text, which may be embargoed.
// A later publish does not: it keeps its own position in the queue.
function planState([item, ...laterItems]) {
  const laterState = laterItems
    .map(getRequestedState)
    .findLast((requested) => requested && requested.state !== "published");
  return laterState ?? getRequestedState(item);
}
