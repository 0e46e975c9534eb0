/**
 * Tracks which part of the page the reader sees. Once loader.js has sized the
 * frame to fit, the publisher's page does the scrolling instead of this one.
 */
export function createViewport({ onScroll }) {
  let isFitted = false;
  let visibleTop = 0;

  function sendLayout(scrollOffset = 0) {
    if (parent === window) return;
    const height = Math.ceil(document.body.getBoundingClientRect().height);
    parent.postMessage({ type: "scenewire:layout", height, scrollOffset }, "*");
  }

  function scrollByOffset(offset) {
    if (isFitted) {
      visibleTop += offset;
      sendLayout(offset);
    } else if (offset) {
      scrollBy(0, offset);
    }
  }

  /** Returns the distance from the top of the visible area down to `element`. */
  function getOffset(element) {
    return element.getBoundingClientRect().top - visibleTop;
  }

  /** Runs `updatePage`, then scrolls so that the topmost visible entry has not moved. */
  function preserveReadingPosition(updatePage) {
    const isScrolled = getOffset(document.body) < 0;
    const candidates = [...document.querySelectorAll(".entry:not([hidden])")]
      .map((element) => ({ element, offset: getOffset(element) }))
      .filter(({ element, offset }) => offset + element.offsetHeight > 0);

    updatePage();

    const anchor =
      candidates.find(({ element }) => element.isConnected) ??
      candidates.find(({ element }) => document.getElementById(element.id));
    scrollByOffset(
      isScrolled && anchor
        ? getOffset(document.getElementById(anchor.element.id)) - anchor.offset
        : 0,
    );
  }

  addEventListener("message", ({ source, data }) => {
    if (source !== parent || data?.type !== "scenewire:viewport") return;
    visibleTop = Number(data.top);
    document.body.style.setProperty("--visible-top", `${visibleTop}px`);
    if (!isFitted) {
      isFitted = true;
      document.documentElement.classList.add("fitted");
      sendLayout();
    }
    onScroll();
  });
  addEventListener("scroll", onScroll, { passive: true });
  new ResizeObserver(() => sendLayout()).observe(document.body);
  // Browsers suspend ResizeObserver in a frame that is still below the fold.
  sendLayout();

  return { getOffset, scrollByOffset, preserveReadingPosition };
}
