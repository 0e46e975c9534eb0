import ItemStateChip from "@features/outbox/components/ItemStateChip";
import { useEntryDescription } from "@features/outbox/hooks/useQueueDescriptions";

/** Subscribes by itself, so that a change of position renders the chip and not the whole card. */
export default function PendingChip({ entry }) {
  const description = useEntryDescription(entry);
  return description && <ItemStateChip description={description} />;
}
