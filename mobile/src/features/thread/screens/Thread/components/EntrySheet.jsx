import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Copy from "lucide-react-native/icons/copy";
import ImageOff from "lucide-react-native/icons/image-off";
import Pencil from "lucide-react-native/icons/pencil";
import Send from "lucide-react-native/icons/send";
import Trash from "lucide-react-native/icons/trash";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useSession } from "@features/auth/hooks/useSession";
import { getEntryPhoto } from "@features/photos/utils/getEntryPhoto";
import { isUnpublished } from "@shared/cache/threadState";
import Sheet from "@shared/components/overlay/Sheet";
import SheetRow from "@shared/components/overlay/SheetRow";
import { copyEntryText, hasEntryText } from "@shared/libs/copyEntryText";
import EntryPreview from "./EntryPreview";

export default function EntrySheet({
  entry,
  ticker,
  composer,
  actions,
  onOpenOverlay,
  onClose,
}) {
  const { t } = useTranslation();
  const isOwn = useSession((state) => state.user?.id === entry.authorId);
  // A second edit would replace what has been typed into the first.
  const isEditOpen = useStore(composer.store, (state) => state.edit !== null);
  const canChange = isOwn && !entry.pending?.isDeleting;
  const openOverlay = (type) => onOpenOverlay({ type, entryId: entry.id });

  function copyText() {
    onClose();
    copyEntryText(t, entry);
  }

  return (
    <Sheet label={t("entry.actions")} onClose={onClose}>
      <EntryPreview entry={entry} onOpenOverlay={onOpenOverlay} />
      {canChange && (
        <SheetRow
          icon={Pencil}
          label={t("entry.edit")}
          disabled={isEditOpen}
          onPress={actions.startEdit}
        />
      )}
      {canChange && isUnpublished(entry) && (
        <>
          <SheetRow
            icon={Send}
            label={t("entry.publishNow")}
            disabled={!ticker.acceptingEntries}
            onPress={actions.publishNow}
          />
          <SheetRow
            icon={CalendarClock}
            label={
              entry.state === "draft"
                ? t("composer.schedule")
                : t("entry.reschedule")
            }
            onPress={() => openOverlay("schedule")}
          />
        </>
      )}
      {canChange && entry.state === "scheduled" && (
        <SheetRow
          icon={Undo2}
          label={t("entry.revertToDraft")}
          onPress={actions.revertToDraft}
        />
      )}
      {hasEntryText(entry) && (
        <SheetRow icon={Copy} label={t("entry.copy")} onPress={copyText} />
      )}
      {canChange && getEntryPhoto(entry) && (
        <SheetRow
          icon={ImageOff}
          label={t("entry.removePhoto")}
          onPress={
            hasEntryText(entry)
              ? actions.removePhoto
              : () => openOverlay("deletePhotoOnly")
          }
        />
      )}
      {canChange && (
        <SheetRow
          icon={Trash}
          color="danger"
          label={t("common.delete")}
          onPress={() => openOverlay("delete")}
        />
      )}
    </Sheet>
  );
}
