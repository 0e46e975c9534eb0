import assert from "node:assert/strict";
import { it } from "node:test";
import { normalizeText } from "@scenewire/contract/text";
import fc from "fast-check";
import { createJpeg } from "../../../contract/test/support/jpegFixtures.js";
import { assertError, readEntry } from "../support/apiClient.js";
import { describeApi } from "../support/describeApi.js";

const jpeg = await createJpeg();

const MAX_LENGTHS_BY_FIELD = { headline: 120, imageAlt: 250, body: 5000 };

// Each function returns text of `length` code points after normalization.
const TEXT_GENERATORS = {
  emoji: (length) => "😀".repeat(length),
  flags: (length) => "🇩🇪".repeat(length / 2),
  "decomposed accents": (length) => "e\u0301".repeat(length),
};

const PASTED_TEXTS = [
  { name: "NUL", input: "a\0b", expected: "ab" },
  { name: "half an emoji", input: "Goal \ud83d", expected: "Goal" },
  { name: "Windows line ends", input: " a\r\n\r\nb\r\n", expected: "a\n\nb" },
  {
    name: "SQL and markup",
    input: "'); --\\ $1 </script>",
    expected: "'); --\\ $1 </script>",
  },
];

describeApi("entry text", (fixture) => {
  for (const [field, maxLength] of Object.entries(MAX_LENGTHS_BY_FIELD)) {
    for (const [name, generateText] of Object.entries(TEXT_GENERATORS)) {
      it(`limits ${field} to ${maxLength} code points of ${name}`, async () => {
        const { editor } = fixture;
        const { id } = await editor.createPhotoEntry(jpeg);
        const text = generateText(maxLength);

        await readEntry(editor.putEntry(id, { [field]: ` ${text}\n` }));
        assertError(
          await editor.putEntry(id, { [field]: `${text}x` }),
          "validation_failed",
        );

        const [entry] = await editor.listEntries();
        assert.equal(entry[field], text.normalize("NFC"));
      });
    }
  }

  for (const { name, input, expected } of PASTED_TEXTS) {
    it(`stores pasted text with ${name}`, async () => {
      await fixture.editor.createEntry({ body: input });
      assert.equal((await fixture.editor.listEntries())[0].body, expected);
    });
  }

  it("stores any sequence of UTF-16 code units as the app normalizes it", async () => {
    const { editor } = fixture;
    const { id } = await editor.createEntry({ headline: "Goal" });
    const codeUnit = fc.oneof(
      fc.nat(0x7f),
      fc.nat(0xffff),
      fc.integer({ min: 0xd800, max: 0xdfff }),
    );

    await fc.assert(
      fc.asyncProperty(fc.array(codeUnit), async (codeUnits) => {
        const body = String.fromCharCode(...codeUnits);
        await readEntry(editor.putEntry(id, { body }));
        assert.equal((await editor.listEntries())[0].body, normalizeText(body));
      }),
      { seed: 1, numRuns: 100 },
    );
  });

  it("refuses an entry of whitespace only", async () => {
    assertError(
      await fixture.editor.putNewEntry({ headline: " ", body: "\n\t\u00a0\0" }),
      "validation_failed",
    );
  });

  it("accepts a photo without text", async () => {
    const entry = await fixture.editor.createPhotoEntry(jpeg, { body: "" });
    assert.equal(entry.state, "published");
  });
});
