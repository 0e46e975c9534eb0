import assert from "node:assert/strict";
import { test } from "node:test";
import { buildTickerRows } from "../../../src/features/tickers/utils/buildTickerRows.js";
import {
  buildSearchIndex,
  searchTickers,
} from "../../../src/features/tickers/utils/searchTickers.js";

function isMatch(title, query) {
  return (
    searchTickers(buildSearchIndex([{ tickers: [{ title }] }]), query).length >
    0
  );
}

for (const [title, query] of [
  ["Fête à Liège", "LIEGE fete"],
  ["Straßenfest", "strassen"],
  ["Cœur de ville", "coeur"],
  ["L’étape", "l'etape"],
  ["İzmir derby", "izmir"],
  ["Final (2–1)", "(2-1"],
  ["Cup final", "\u00a0cup\tfinal\n"],
]) {
  test(`the query ${JSON.stringify(query)} finds "${title}"`, () => {
    assert.equal(isMatch(title, query), true);
  });
}

test("a title must hold every word of the query", () => {
  assert.equal(isMatch("Cup final", "cup derby"), false);
});

test("a folded Ended section still lists a ticker with unsent work", () => {
  const workspace = {
    tickers: [..."abcdefg"].map((id) => ({ id, status: "ended" })),
  };
  const rows = buildTickerRows({
    workspaces: [workspace],
    activeWorkspace: workspace,
    isEndedExpanded: false,
    unsentByTickerId: new Map([["g", { failedCount: 1 }]]),
  });
  assert.deepEqual(
    rows.map(({ key }) => key),
    ["ended", "a", "b", "c", "g", "endedToggle"],
  );
});
