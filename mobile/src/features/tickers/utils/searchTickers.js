// Letters and marks that NFKD leaves alone, as people type them on a plain keyboard.
const SUBSTITUTIONS = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  "’": "'",
  "‘": "'",
  "–": "-",
  "—": "-",
};
const SUBSTITUTED_CHARACTER = new RegExp(
  `[${Object.keys(SUBSTITUTIONS).join("")}]`,
  "g",
);
const COMBINING_MARK = /[\u0300-\u036f]/g;

function foldText(text) {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_MARK, "")
    .replace(SUBSTITUTED_CHARACTER, (character) => SUBSTITUTIONS[character]);
}

/** Folds every title once, so that a keystroke only compares strings. */
export function buildSearchIndex(workspaces) {
  return workspaces.map((workspace) => ({
    workspace,
    candidates: (workspace.tickers ?? []).map((ticker) => ({
      ticker,
      foldedTitle: foldText(ticker.title),
    })),
  }));
}

/** Returns `{ workspace, tickers }` for each workspace with titles that hold every word of `query`. */
export function searchTickers(searchIndex, query) {
  const terms = foldText(query).split(/\s+/);
  return searchIndex
    .map(({ workspace, candidates }) => ({
      workspace,
      tickers: candidates
        .filter(({ foldedTitle }) =>
          terms.every((term) => foldedTitle.includes(term)),
        )
        .map(({ ticker }) => ticker),
    }))
    .filter(({ tickers }) => tickers.length > 0);
}
