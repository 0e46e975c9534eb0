import { useServices } from "@shared/hooks/useServices";
import { useStorageWrite } from "@shared/hooks/useStorageWrite";

/** The author's changes to `entry`. `onDone` runs once one is stored, so a hold lasts until then. */
export function useEntryActions({ entry, ticker, composer, onDone }) {
  const { outbox } = useServices();
  const awaitWrite = useStorageWrite();

  async function finishAfter(writePromise) {
    if (await awaitWrite(writePromise)) onDone();
  }

  function changeState(stateFields) {
    const content = {
      headline: entry.headline,
      body: entry.body,
      ...stateFields,
    };
    return finishAfter(outbox.enqueueUpdate({ ticker, entry, content }));
  }

  async function enqueueDelete() {
    await outbox.enqueueDelete({ ticker, entry });
    if (composer.store.getState().edit?.entry.id === entry.id)
      await composer.cancelEdit();
  }

  return {
    startEdit: () => finishAfter(composer.startEdit(entry)),
    publishNow: () => finishAfter(outbox.enqueuePublish({ ticker, entry })),
    schedule: (scheduledFor) =>
      changeState({ state: "scheduled", scheduledFor }),
    revertToDraft: () => changeState({ state: "draft" }),
    removePhoto: () =>
      finishAfter(outbox.enqueueRemoveImage({ ticker, entry })),
    deleteEntry: () => finishAfter(enqueueDelete()),
  };
}
