import assert from "node:assert/strict";
import { after, test } from "node:test";
import {
  BODY_MAX_LENGTH,
  HEADLINE_MAX_LENGTH,
  IMAGE_ALT_MAX_LENGTH,
} from "@scenewire/contract/limits";
import { countCharacters } from "@scenewire/contract/text";
import { startTestServer } from "../../../../server/test/support/testServer.js";
import { launchHttpPhone, waitForState } from "../support/httpPhone.js";
import { createSmallJpeg } from "../support/outboxFixture.js";

const MAX_LENGTH_BY_FIELD = {
  headline: HEADLINE_MAX_LENGTH,
  imageAlt: IMAGE_ALT_MAX_LENGTH,
  body: BODY_MAX_LENGTH,
};
// Each sample has two code points once it is normalized.
const SAMPLES = {
  emoji: "😀🏆",
  flags: "🇩🇪",
  "decomposed accents": "e\u0301u\u0308",
};

const server = await startTestServer({ backend: "postgres" });
after(() => server.close());

const { id: workspaceId } = await server.createWorkspace();
const user = await server.createUser();
await server.addMember({ workspaceId, userId: user.id });
const ticker = await server.createTicker({ workspaceId });
const token = await server.createSession(user.id);
const jpeg = await createSmallJpeg();

/** Resolves to the entry as displayed while queued, and after the server's response. */
async function sendContent(content) {
  const phone = await launchHttpPhone({
    getUrl: () => server.url,
    user,
    token,
  });
  const photo = await phone.preparePhoto(jpeg);
  const reference = await phone.sendEntry(ticker, "", { photo, ...content });
  const queuedEntry = phone.getEntry(reference);
  await waitForState(
    phone.outbox.store,
    ({ lastSentAt, lastError }) => lastSentAt || lastError,
  );
  phone.outbox.stop();
  return { queuedEntry, finalEntry: phone.getEntry(reference) };
}

for (const [field, maxLength] of Object.entries(MAX_LENGTH_BY_FIELD)) {
  for (const [name, sample] of Object.entries(SAMPLES)) {
    const text = sample.repeat(maxLength / 2);

    test(`${field} stores ${maxLength} characters of ${name}`, async () => {
      const { finalEntry } = await sendContent({ [field]: text });

      assert.equal(countCharacters(text), maxLength);
      assert.equal(finalEntry.revision, 1);
      assert.equal(finalEntry[field], text.normalize("NFC"));
    });

    test(`${field} with one more character than ${maxLength} of ${name} fails validation`, async () => {
      const { finalEntry } = await sendContent({ [field]: `${text}x` });

      assert.equal(countCharacters(`${text}x`), maxLength + 1);
      assert.equal(
        finalEntry.pending.failedItem.lastError,
        "validation_failed",
      );
    });
  }

  test(`${field} with NUL and a lone surrogate is stored as it was displayed`, async () => {
    const { queuedEntry, finalEntry } = await sendContent({
      [field]: " Go\0al \uD83D😀 ",
    });

    assert.equal(queuedEntry[field], "Goal 😀");
    assert.equal(finalEntry.revision, 1);
    assert.equal(finalEntry[field], "Goal 😀");
  });
}
