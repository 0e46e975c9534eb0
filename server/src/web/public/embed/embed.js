import { openLiveSocket } from "../shared/liveSocket.js";
import { localizeTimes } from "../shared/localTime.js";
import { parseMarkup } from "../shared/markup.js";
import { createEntryList } from "./entryList.js";
import { createViewport } from "./viewport.js";

// Leaves room for a publisher's sticky header.
const SCROLL_MARGIN_PX = 96;

const { lang } = document.documentElement;
const main = document.querySelector("main");
const timeline = document.getElementById("timeline");
const pinnedList = document.getElementById("pinned");
const olderLink = document.getElementById("older");
const newEntriesButton = document.getElementById("new-entries");

const entryList = createEntryList({ timeline, pinnedList, olderLink });
const viewport = createViewport({ onScroll: revealEntriesIfAtTop });
let { cursor } = main.dataset;

const findHiddenEntries = () => timeline.querySelectorAll(".entry[hidden]");

function updateNewEntriesButton() {
  const count = findHiddenEntries().length;
  const { labelOne, labelOther } = newEntriesButton.dataset;
  const label = count === 1 ? labelOne : labelOther.replace("#", count);
  newEntriesButton.textContent = label;
  newEntriesButton.hidden = count === 0;
  if (count > 0) document.getElementById("announcer").textContent = label;
}

function revealEntriesIfAtTop() {
  if (newEntriesButton.hidden || viewport.getOffset(timeline) < 0) return;
  for (const entry of findHiddenEntries()) {
    entry.hidden = false;
    entry.classList.add("entry-new");
  }
  newEntriesButton.hidden = true;
}

function applyTicker({ html, authorsHidden }) {
  const heading = document.getElementById("ticker");
  const wereAuthorsHidden = "authorsHidden" in heading.dataset;
  heading.replaceWith(parseMarkup(html));
  if (authorsHidden) {
    document.querySelectorAll(".entry-author").forEach((name) => name.remove());
  } else if (wereAuthorsHidden) {
    // The page never received the names. Connecting without a cursor fetches them in a snapshot.
    cursor = null;
    socket.reconnect();
  }
}

function applyMessage(message) {
  if (message.type === "snapshot") {
    if (pinnedList) entryList.applySnapshot(message);
    else location.reload();
    cursor = message.cursor;
  } else if (message.cursor > cursor) {
    entryList.applyChanges(message.entries);
    cursor = message.cursor;
  }
  if (message.ticker) applyTicker(message.ticker);
}

function focusEntry(entry) {
  entry?.querySelector("a").focus({ preventScroll: true });
}

const socket = openLiveSocket({
  getPath: () =>
    `${main.dataset.livePath}?${new URLSearchParams(cursor ? { lang, since: cursor } : { lang })}`,
  onConnectionChange(isConnected) {
    document.getElementById("reconnecting").hidden = isConnected;
  },
  onMessage(message) {
    if (message.type === "heartbeat") return;
    viewport.preserveReadingPosition(() => applyMessage(message));
    updateNewEntriesButton();
    revealEntriesIfAtTop();
  },
});

newEntriesButton.addEventListener("click", () => {
  viewport.scrollByOffset(viewport.getOffset(timeline) - SCROLL_MARGIN_PX);
  revealEntriesIfAtTop();
  focusEntry(timeline.firstElementChild);
});

olderLink.addEventListener("click", async (event) => {
  event.preventDefault();
  const errorNotice = document.getElementById("older-error");
  errorNotice.hidden = true;
  try {
    focusEntry(await entryList.loadOlderEntries());
  } catch {
    errorNotice.hidden = false;
  }
});

localizeTimes(document);
