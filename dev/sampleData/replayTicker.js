import { hash, randomUUID } from "node:crypto";
import { MINUTE_MS } from "../../server/src/time.js";
import { OPERATOR } from "../../server/src/workspaces/access.js";
import { renderPicture } from "./pictures/renderPicture.js";

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

function floorToQuarterHour(timestamp) {
  const time = Date.parse(timestamp);
  return new Date(time - (time % QUARTER_HOUR_MS)).toISOString();
}

/** Returns the `{ minute, run }` steps that write `entry` and apply its update. */
function planEntrySteps(
  entry,
  { services, clock, workspaceId, users, tickerId },
) {
  const { id: userId, displayName } = users[entry.author];
  const actor = { userId, displayName, workspaceId, role: "editor" };
  const entryId = randomUUID();

  async function uploadPicture() {
    const bytes = await renderPicture(entry.picture);
    const { imagePath } = await services.uploads.receiveChunk({
      actor,
      entryId,
      tickerId,
      sha256: hash("sha256", bytes),
      offset: 0,
      length: bytes.length,
      alt: entry.imageAlt,
      bytes,
    });
    return imagePath;
  }

  function putEntry({ dueMinute, ...fields }) {
    const scheduledFor = dueMinute && clock.getTimestampAt(dueMinute);
    return services.entries.putEntry({
      actor,
      entryId,
      input: { ...fields, tickerId, scheduledFor },
    });
  }

  async function createEntry() {
    await putEntry({
      state: "published",
      ...entry,
      imagePath: entry.picture && (await uploadPicture()),
      clientCreatedAt: clock.getTimestampAt(
        entry.writtenMinute ?? entry.minute,
      ),
    });
    if (entry.isPinned) {
      await services.entries.setPinned({
        actor: OPERATOR,
        entryId,
        isPinned: true,
      });
    }
  }

  const steps = [{ minute: entry.minute, run: createEntry }];
  if (entry.update) {
    steps.push({
      minute: entry.update.minute,
      run: () => putEntry(entry.update),
    });
  }
  return steps;
}

/** Creates a sample ticker, then runs its entries and state changes with the clock set to each one's minute. */
export async function replayTicker(
  { title, startMinute, entries, stateChanges = [] },
  context,
) {
  const { services, clock, workspaceId } = context;
  clock.setMinute(
    Math.min(0, startMinute, ...entries.map(({ minute }) => minute)),
  );
  const { id: tickerId } = await services.tickers.createTicker({
    actor: OPERATOR,
    workspaceId,
    title,
    startsAt: floorToQuarterHour(clock.getTimestampAt(startMinute)),
  });

  const steps = [
    ...entries.flatMap((entry) =>
      planEntrySteps(entry, { ...context, tickerId }),
    ),
    ...stateChanges.map(({ minute, action }) => ({
      minute,
      run: () =>
        services.tickers.changeTickerState({
          actor: OPERATOR,
          tickerId,
          action,
        }),
    })),
  ];
  for (const { minute, run } of steps.sort(
    (first, second) => first.minute - second.minute,
  )) {
    clock.setMinute(minute);
    await run();
  }
}
