// Runs on the publisher's page as a classic script. The block keeps its names out of their global scope.
"use strict";
{
  const findScrollContainer = (element) => {
    const parent = element.parentElement;
    if (!parent || parent === document.body) return document.scrollingElement;
    const isScrollable =
      /auto|scroll/.test(getComputedStyle(parent).overflowY) &&
      parent.scrollHeight > parent.clientHeight;
    return isScrollable ? parent : findScrollContainer(parent);
  };

  const connectFrame = (frame) => {
    const { origin } = new URL(frame.src);
    const sendViewport = () =>
      frame.contentWindow?.postMessage(
        { type: "scenewire:viewport", top: -frame.getBoundingClientRect().top },
        // Until it loads, the frame is about:blank and rejects any named origin with a console error.
        "*",
      );

    addEventListener("message", (event) => {
      if (event.source !== frame.contentWindow || event.origin !== origin)
        return;
      const { height, scrollOffset } = event.data;
      const container = findScrollContainer(frame);
      const top = container.scrollTop + scrollOffset;
      frame.style.height = `${height}px`;
      if (scrollOffset) container.scrollTo({ top, behavior: "instant" });
      sendViewport();
    });
    addEventListener("scroll", sendViewport, { capture: true, passive: true });
    frame.dataset.scenewire = "connected";
    sendViewport();
  };

  document.querySelectorAll('iframe[data-scenewire=""]').forEach(connectFrame);
}
