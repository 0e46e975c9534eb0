import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  countCharacters,
  normalizeEmail,
  normalizeMfaCode,
  normalizeText,
} from "../src/text.js";

const NORMALIZATION_CASES = [
  ["composes accents", "Cafe\u0301", "Caf\u00e9"],
  ["converts every line break to LF", "a\r\nb\rc\u2028d", "a\nb\nc\nd"],
  ["removes NUL", "a\0b", "ab"],
  ["removes a lone high surrogate", "goal \ud83d", "goal"],
  ["removes a lone low surrogate", "\ude00goal", "goal"],
  ["keeps surrogate pairs", "🇫🇷 😀", "🇫🇷 😀"],
  ["trims both ends", "\ufeff \n goal\u00a0", "goal"],
];

for (const [name, input, expected] of NORMALIZATION_CASES) {
  test(`normalizeText ${name}`, () => {
    assert.equal(normalizeText(input), expected);
  });
}

test("normalizeText is idempotent", () => {
  const unit = fc.constantFrom(
    "e",
    "\u0301",
    "\r",
    "\n",
    "\0",
    " ",
    "\ud83d",
    "\ude00",
  );
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      const normalized = normalizeText(text);
      assert.equal(normalizeText(normalized), normalized);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test("countCharacters counts code points after normalization", () => {
  assert.equal(countCharacters(" e\u0301😀🇫🇷 "), 4);
});

test("normalizeEmail ignores case and outer spaces", () => {
  assert.equal(normalizeEmail(" Editor@Example.ORG\n"), "editor@example.org");
});

test("normalizeMfaCode accepts separators and full-width digits", () => {
  for (const code of ["123 456", "123-456", " 123456\n", "１２３４５６"]) {
    assert.equal(normalizeMfaCode(code), "123456");
  }
});
