import ScheduleSheet from "@features/composer/components/ScheduleSheet";
import DiscardDialog from "@features/outbox/components/DiscardDialog";
import { useEntryHold } from "@features/outbox/hooks/useEntryHold";
import PhotoViewer from "@features/photos/components/PhotoViewer";
import { getEntryPhoto } from "@features/photos/utils/getEntryPhoto";
import { useEntryActions } from "../useEntryActions";
import DeleteEntryDialog from "./DeleteEntryDialog";
import EntrySheet from "./EntrySheet";

const HOLDING_TYPES = ["delete", "deletePhotoOnly", "schedule"];

/** The sheet or dialog that `overlay.type` names, for `entry`. It lives outside the recycled rows. */
export default function ThreadOverlay({
  overlay,
  entry,
  ticker,
  composer,
  onChange,
}) {
  const close = () => onChange(null);
  const actions = useEntryActions({ entry, ticker, composer, onDone: close });
  useEntryHold(HOLDING_TYPES.includes(overlay.type) ? entry?.id : null);
  if (!entry) return null;

  switch (overlay.type) {
    case "actions":
      return (
        <EntrySheet
          entry={entry}
          ticker={ticker}
          composer={composer}
          actions={actions}
          onOpenOverlay={onChange}
          onClose={close}
        />
      );
    case "schedule":
      return (
        <ScheduleSheet
          initialDate={entry.scheduledFor}
          onConfirm={actions.schedule}
          onClose={close}
        />
      );
    case "discard":
      return <DiscardDialog localId={overlay.localId} onClose={close} />;
    case "photo": {
      const photo = getEntryPhoto(entry);
      return (
        photo && (
          <PhotoViewer photo={photo} alt={entry.imageAlt} onClose={close} />
        )
      );
    }
    default:
      return (
        <DeleteEntryDialog
          entry={entry}
          isPhotoOnly={overlay.type === "deletePhotoOnly"}
          onConfirm={actions.deleteEntry}
          onCancel={close}
        />
      );
  }
}
