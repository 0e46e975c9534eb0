import { fetchPage, parseMarkup } from "../shared/markup.js";

const getPublishedAt = (entry) => entry.querySelector("time").dateTime;
const getPinnedAt = (entry) => entry.dataset.pinnedAt;

function insertNewestFirst(list, entry, getTime) {
  let successor = list.firstElementChild;
  while (successor && getTime(successor) > getTime(entry)) {
    successor = successor.nextElementSibling;
  }
  list.insertBefore(entry, successor);
}

/**
 * Keeps the entries on the page in order. A newly published entry is inserted
 * hidden. `pinnedList` is null on a page that starts at an older entry.
 */
export function createEntryList({ timeline, pinnedList, olderLink }) {
  let changesDuringFetch = null;

  const getOlderBefore = () =>
    new URL(olderLink.href).searchParams.get("before");

  function setOlderBefore(olderBefore) {
    const url = new URL(olderLink.href);
    url.searchParams.set("before", olderBefore ?? "");
    olderLink.href = url;
    olderLink.hidden = !olderBefore;
  }

  function isNewerThanShown(entry) {
    const newestShown = timeline.querySelector(".entry:not([hidden])");
    return !newestShown || getPublishedAt(entry) > getPublishedAt(newestShown);
  }

  function applyChange({ id, html }) {
    const current = document.getElementById(`entry-${id}`);
    current?.remove();
    if (!html || (!current && !pinnedList)) return;

    const entry = parseMarkup(html).firstElementChild;
    if (pinnedList && getPinnedAt(entry)) {
      insertNewestFirst(pinnedList, entry, getPinnedAt);
    } else if (getPublishedAt(entry) >= getOlderBefore()) {
      entry.hidden = current ? current.hidden : isNewerThanShown(entry);
      insertNewestFirst(timeline, entry, getPublishedAt);
    }
  }

  function applyChanges(changes) {
    changesDuringFetch?.push(...changes);
    changes.forEach(applyChange);
  }

  function applySnapshot({ entries, olderBefore }) {
    const elementIds = new Set(entries.map(({ id }) => `entry-${id}`));
    for (const entry of document.querySelectorAll(".entry")) {
      if (!elementIds.has(entry.id)) entry.remove();
    }
    setOlderBefore(olderBefore);
    applyChanges(entries);
  }

  /** Appends the next older page, and returns its first entry. */
  async function loadOlderEntries() {
    if (changesDuringFetch) return undefined;
    const url = olderLink.href;
    changesDuringFetch = [];
    try {
      const page = await fetchPage(url);
      if (olderLink.href !== url) return undefined;
      const entries = [...page.querySelectorAll(".entry")].filter(
        (entry) => !document.getElementById(entry.id),
      );
      timeline.append(...entries);
      const nextUrl = page.getElementById("older").getAttribute("href");
      setOlderBefore(new URL(nextUrl, url).searchParams.get("before"));
      // The page may have been rendered before these changes were made.
      changesDuringFetch.forEach(applyChange);
      return entries[0];
    } finally {
      changesDuringFetch = null;
    }
  }

  return { applyChanges, applySnapshot, loadOlderEntries };
}
