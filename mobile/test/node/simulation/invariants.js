import assert from "node:assert/strict";

const CONTENT_FIELDS = ["body", "photoSha256"];
const EXPECTED_ERROR_CODES = ["ticker_closed", "already_published"];

const isStored = (change) => change.storedAtRequest !== null;
const isRequired = (change) => !change.isDiscarded;
const isDelete = (change) => change.op === "delete";

/** Returns the last change that sets `field` and satisfies `isBinding`, and those after it. */
function listCurrentChanges(changes, field, isBinding) {
  const candidates = changes.filter((change) => change[field] !== undefined);
  return candidates.slice(Math.max(candidates.findLastIndex(isBinding), 0));
}

function assertCurrentContent({ revision, changes, isBinding, violation }) {
  const { entry, photoSha256 } = revision;
  if (entry.state === "deleted") {
    assert.ok(changes.some(isDelete), `${violation}: deleted without a delete`);
    return;
  }
  assert.ok(
    !changes.filter(isBinding).some(isDelete),
    `${violation}: "${entry.body}" exists after its delete`,
  );

  const content = { body: entry.body, photoSha256 };
  for (const field of CONTENT_FIELDS) {
    const expectedValues = listCurrentChanges(changes, field, isBinding).map(
      (change) => change[field],
    );
    assert.ok(
      expectedValues.includes(content[field]),
      `${violation}: ${field} is ${content[field]}, expected one of [${expectedValues}]`,
    );
  }
}

/** The server ends with the content and the state of the last change. */
function assertNothingLost({ changes, revisions }) {
  const revision = revisions.at(-1);
  if (!revision) {
    assert.ok(changes.some(isDelete), `Lost: "${changes[0].body}" is missing`);
    return;
  }
  const isBinding = isRequired;
  assertCurrentContent({ revision, changes, isBinding, violation: "Lost" });

  const { body, state, scheduledFor } = revision.entry;
  const isExpectedState = listCurrentChanges(changes, "state", isRequired).some(
    (change) =>
      change.state === "scheduled"
        ? state === "published" || scheduledFor === change.scheduledFor
        : state === change.state,
  );
  assert.ok(
    state === "deleted" || isExpectedState,
    `Lost: "${body}" ends in state ${state}`,
  );
}

/** No request applies text or a photo that was replaced or deleted before it was sent. */
function assertNothingSuperseded({ changes, revisions }) {
  for (const revision of revisions.filter(({ request }) => request)) {
    const isBinding = (change) =>
      isRequired(change) && change.storedAtRequest <= revision.request.index;
    const violation = "Superseded";
    assertCurrentContent({ revision, changes, isBinding, violation });
  }
}

/** Text written as a draft, or for a later time, is not public until a change allows it. */
function assertNothingPremature({ changes, revisions }) {
  for (const { entry, savedAt } of revisions) {
    if (entry.state !== "published") continue;

    const index = changes.findIndex(({ body }) => body === entry.body);
    const states = [
      changes[index].state ? changes[index] : changes[index].displayedState,
      ...changes.slice(index + 1),
      // The editor may not have seen the effect of these changes.
      ...changes.filter(
        (change) =>
          change.isDiscarded ||
          changes[index].concurrentChanges.includes(change),
      ),
    ];
    const isAllowed = states.some(
      ({ state, scheduledFor }) =>
        state === "published" || Date.parse(scheduledFor) <= savedAt,
    );
    assert.ok(isAllowed, `Premature: "${entry.body}" is public`);
  }
}

function assertNothingDuplicated({ editor, revisions }) {
  const keys = revisions.flatMap(
    ({ request }) => request?.idempotencyKey ?? [],
  );
  assert.equal(
    new Set(keys).size,
    keys.length,
    "Duplicated: a key was reapplied",
  );

  const creates = editor.changeLog.changes.filter(({ op }) => op === "create");
  for (const { body } of creates) {
    const filed = creates.filter(
      (change) => change.body === body && isStored(change),
    );
    assert.ok(filed.length > 0, `Lost: the composer dropped "${body}"`);
    assert.ok(filed.length < 2, `Duplicated: "${body}" was filed twice`);
  }
}

/** Returns the entry's create, and the change that published it, with their revisions. */
function listOrderedEffects({ changes, revisions }) {
  if (changes.some(isDelete)) return [];

  const effects = [{ change: changes[0], revision: revisions[0] }];
  const stateChanges = changes.filter(({ state }) => state);
  const index = stateChanges.findIndex(({ state }) => state === "published");
  const revision = revisions.find(({ entry }) => entry.state === "published");
  const isPublishedByChange =
    index !== -1 &&
    stateChanges.slice(index).every(({ state }) => state === "published") &&
    isRequired(stateChanges[index]) &&
    revision.entry.scheduledFor === null;
  return isPublishedByChange
    ? [...effects, { change: stateChanges[index], revision }]
    : effects;
}

/** Changes take effect in order, except behind a failed or held item of another ticker. */
function assertNothingOvertaken({ editor, entries, revisions }) {
  const { changes } = editor.changeLog;
  const blockedTickerIds = new Set([
    ...editor.heldTickerIds,
    ...editor.phone.failedItems.map(({ tickerId }) => tickerId),
  ]);
  const effects = entries
    .flatMap(listOrderedEffects)
    .sort((a, b) => changes.indexOf(a.change) - changes.indexOf(b.change));

  for (const [index, earlier] of effects.entries()) {
    const { tickerId } = earlier.change;
    for (const later of effects.slice(index + 1)) {
      const mayOvertake =
        later.change.tickerId !== tickerId && blockedTickerIds.has(tickerId);
      assert.ok(
        mayOvertake ||
          revisions.indexOf(earlier.revision) <=
            revisions.indexOf(later.revision),
        `Overtaken: "${earlier.revision.entry.body}" by "${later.revision.entry.body}"`,
      );
    }
  }
}

function assertOnlyExpectedFailures({ phone, changeLog }) {
  const deletedIds = changeLog.changes
    .filter(isDelete)
    .map(({ entryId }) => entryId);
  for (const { op, entryId, lastError } of phone.failedItems) {
    assert.ok(
      EXPECTED_ERROR_CODES.includes(lastError) || deletedIds.includes(entryId),
      `Refused: ${op} failed with ${lastError}`,
    );
  }
}

async function assertEditorInvariants(editor, allRevisions) {
  const { phone, changeLog } = editor;
  const changes = changeLog.changes.filter(isStored);
  const revisions = allRevisions.filter(
    ({ entry }) => entry.authorId === phone.user.id,
  );
  const entryIds = new Set(changes.map(({ entryId }) => entryId));
  const entries = [...entryIds].map((id) => ({
    changes: changes.filter(({ entryId }) => entryId === id),
    revisions: revisions.filter(({ entry }) => entry.id === id),
  }));

  for (const { entry } of revisions) {
    assert.ok(entryIds.has(entry.id), `Sent before stored: "${entry.body}"`);
  }
  assertNothingDuplicated({ editor, revisions });
  entries.forEach(assertNothingLost);
  entries.forEach(assertNothingSuperseded);
  entries.forEach(assertNothingPremature);
  assertNothingOvertaken({ editor, entries, revisions });
  assertOnlyExpectedFailures(editor);
  assert.ok(phone.network.maxConcurrentRequests <= 1, "Concurrent requests");
  assert.deepEqual(await phone.listResidualData(), [], "Left on the phone");
}

/** Throws an AssertionError that names the violation, if the finished history has one. */
export async function assertInvariants({ backend, editors }) {
  for (const editor of editors) {
    await assertEditorInvariants(editor, backend.revisions);
  }

  const { entries, photoFiles, uploadFiles } = backend.tables;
  const attachedPaths = [...entries.values()].flatMap(
    ({ imagePath }) => imagePath ?? [],
  );
  const storedPaths = [...photoFiles.keys(), ...uploadFiles.keys()].map(
    (id) => `/media/${id}.jpg`,
  );
  assert.deepEqual(
    storedPaths.sort(),
    attachedPaths.sort(),
    "Left on the server",
  );
}
