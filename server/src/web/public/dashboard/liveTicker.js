import { openLiveSocket } from "../shared/liveSocket.js";
import { fetchPage } from "../shared/markup.js";
import { hasUnsavedText } from "./forms.js";

const REFRESH_INTERVAL_MS = 250;
const RETRY_INTERVAL_MS = 3000;
// 0 is the status of the redirect to the sign-in page.
const ACCESS_DENIED_STATUSES = [0, 403];

const composer = document.getElementById("composer");
const { livePath } = document.querySelector("[data-live-path]").dataset;
let isStale = false;
let isRefreshing = false;

const sleep = (delayMs) =>
  new Promise((resolve) => setTimeout(resolve, delayMs));

/** Gives `region` the children of `nextRegion`. Unchanged ones stay, so scroll and selection hold. */
function updateRegion(region, nextRegion) {
  const focusedChild = document.activeElement.closest(`#${region.id} > *`);
  const children = [...nextRegion.children].map(
    (nextChild) =>
      [...region.children].find((child) => child.isEqualNode(nextChild)) ??
      nextChild,
  );
  for (const child of [...region.children]) {
    if (!children.includes(child)) child.remove();
  }
  children.forEach((child, index) => {
    if (region.children[index] !== child)
      region.insertBefore(child, region.children[index]);
  });
  if (focusedChild?.isConnected === false) {
    document
      .getElementById(focusedChild.id)
      ?.querySelector("button")
      ?.focus({ preventScroll: true });
  }
}

async function refreshRegions() {
  isStale = true;
  if (isRefreshing) return;
  isRefreshing = true;
  while (isStale) {
    isStale = false;
    try {
      const page = await fetchPage(location.href);
      for (const region of document.querySelectorAll("[data-live]")) {
        updateRegion(region, page.getElementById(region.id));
      }
      await sleep(REFRESH_INTERVAL_MS);
    } catch (error) {
      if (!ACCESS_DENIED_STATUSES.includes(error.cause?.status)) {
        isStale = true;
        await sleep(RETRY_INTERVAL_MS);
      } else if (!hasUnsavedText()) {
        location.reload();
      }
    }
  }
  isRefreshing = false;
}

openLiveSocket({
  getPath: () => livePath,
  onMessage({ type }) {
    if (type === "changed") refreshRegions();
  },
  onConnectionChange(isConnected) {
    document.getElementById("reconnecting").hidden = isConnected;
    // The socket also closes when the session or the membership ends.
    if (!isConnected) refreshRegions();
  },
});

document.addEventListener("saved", (event) => {
  event.preventDefault();
  refreshRegions();
});

composer?.addEventListener("saved", () => {
  composer.reset();
  composer.elements.submissionId.value = crypto
    .getRandomValues(new Uint32Array(4))
    .join("-");
  composer.elements.headline.focus();
});

// Enter in the headline would publish a half-written entry.
composer?.elements.headline.addEventListener("keydown", (event) => {
  if (event.key !== "Enter" || event.isComposing) return;
  event.preventDefault();
  composer.elements.body.focus();
});
