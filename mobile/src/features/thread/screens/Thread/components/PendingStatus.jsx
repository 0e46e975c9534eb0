import FailedItemButtons from "@features/outbox/components/FailedItemButtons";
import ItemProgress from "@features/outbox/components/ItemProgress";
import { useEntryDescription } from "@features/outbox/hooks/useQueueDescriptions";
import ServerStateNote from "./ServerStateNote";

export default function PendingStatus({ entry, onOpenOverlay }) {
  const description = useEntryDescription(entry);
  if (!description) return null;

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
