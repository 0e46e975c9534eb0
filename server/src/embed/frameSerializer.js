/** Serializes the readers' socket messages to Buffers, which every socket then shares. */
export function createFrameSerializer({ renderer }) {
  function renderEntry(entry, { ticker, locale }) {
    const html =
      entry.isVisible === false
        ? null
        : renderer.renderView("web/views/entry", {
            locale,
            entry,
            authorsHidden: ticker.authorsHidden,
          });
    return { id: entry.id, html };
  }

  function renderTicker({ ticker, locale }) {
    return {
      authorsHidden: ticker.authorsHidden,
      html: renderer.renderView("embed/views/ticker", { locale, ticker }),
    };
  }

  /** `message` is `{ type, cursor, entries, olderBefore }`, with entries as records. */
  return function serializeFrame(
    message,
    { ticker, locale, includesTicker = true },
  ) {
    return Buffer.from(
      JSON.stringify({
        ...message,
        ticker: includesTicker ? renderTicker({ ticker, locale }) : undefined,
        entries: message.entries.map((entry) =>
          renderEntry(entry, { ticker, locale }),
        ),
      }),
    );
  };
}
