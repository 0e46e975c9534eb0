import FailedItemButtons from "@features/outbox/components/FailedItemButtons";
import ItemProgress from "@features/outbox/components/ItemProgress";
import ServerStateNote from "./ServerStateNote";

export default function PendingStatus({ entry, description, onOpenOverlay }) {
  return (
    <>
      <ServerStateNote entry={entry} />
      <ItemProgress description={description} />
      {description.state === "failed" && (
        <FailedItemButtons
          description={description}
          onDiscard={(localId) =>
            onOpenOverlay({ type: "discard", entryId: entry.id, localId })
          }
        />
      )}
    </>
  );
}
