import assert from "node:assert/strict";
import { test } from "node:test";
import { dropResponse, respondWithApiError } from "../support/networkFaults.js";
import {
  createLargeJpeg,
  createOutboxFixture,
} from "../support/outboxFixture.js";
import { isWriteRequest } from "../support/testNetwork.js";

const jpeg = await createLargeJpeg();

function hasPhotoBytes({ chunk }) {
  return chunk?.byteLength > 0;
}

function respondWithOffsetZero({ entryId }) {
  return { status: 200, data: { entryId, offset: 0 } };
}

/** Sends a photo while `fault` hits every request that `matches`. Resolves to the first retry delays. */
async function measureRetryDelaysInSeconds({ fault, matches }) {
  const { backend, phone, ticker } = await createOutboxFixture();
  for (let count = 0; count < 10; count += 1) {
    phone.network.injectFault(fault, matches);
  }
  await phone.sendEntry(ticker, "A", { photo: await phone.preparePhoto(jpeg) });
  await backend.waitUntilIdle();

  const delaysInSeconds = [];
  while (delaysInSeconds.length < 4 && phone.getState().nextAttemptAt) {
    const delayMs = phone.getState().nextAttemptAt - backend.clock.now();
    delaysInSeconds.push(delayMs / 1_000);
    await backend.advanceTime(delayMs);
  }
  return delaysInSeconds;
}

const PERSISTENT_FAULTS = {
  "every chunk fails": {
    fault: respondWithApiError("unavailable"),
    matches: hasPhotoBytes,
  },
  "the write after the upload fails": {
    fault: respondWithApiError("unavailable"),
    matches: isWriteRequest,
  },
  "the server's offset does not advance": {
    fault: respondWithOffsetZero,
    matches: hasPhotoBytes,
  },
  "the server's offset moves back": {
    fault: respondWithOffsetZero,
    matches: ({ chunk }) => chunk?.offset > 0,
  },
};

for (const [name, options] of Object.entries(PERSISTENT_FAULTS)) {
  test(`the retry delay doubles while ${name}`, async () => {
    assert.deepEqual(await measureRetryDelaysInSeconds(options), [2, 4, 8, 16]);
  });
}

test("the retry delay stays short while the upload advances", async () => {
  const delaysInSeconds = await measureRetryDelaysInSeconds({
    fault: dropResponse,
    matches: hasPhotoBytes,
  });

  assert.deepEqual(delaysInSeconds, [2, 2, 2, 2]);
});
