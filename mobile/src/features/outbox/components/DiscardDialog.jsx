import { useTranslation } from "react-i18next";
import Dialog from "@shared/components/overlay/Dialog";
import { useServices } from "@shared/hooks/useServices";
import { useStorageWrite } from "@shared/hooks/useStorageWrite";
import { useEntryHold } from "../hooks/useEntryHold";
import { useItemDescription } from "../hooks/useQueueDescriptions";

/** Confirms discarding the item `localId`. It disappears if a request in flight completes the item. */
export default function DiscardDialog({ localId, onClose }) {
  const { t } = useTranslation();
  const { outbox } = useServices();
  const awaitWrite = useStorageWrite();
  const description = useItemDescription(localId);
  useEntryHold(description?.item.entryId);
  if (!description) return null;

  async function discardItem() {
    if (await awaitWrite(outbox.discardItem(localId))) onClose();
  }

  const isCreate = description.item.op === "create";
  const count = description.laterChangeCount;
  const changeMessage =
    count === 0 ? t("discard.change") : t("discard.changeAndLater", { count });
  return (
    <Dialog
      title={isCreate ? t("entry.deleteTitle") : t("discard.changeTitle")}
      message={isCreate ? t("entry.deleteUnsent") : changeMessage}
      confirmLabel={t("common.delete")}
      onConfirm={discardItem}
      onCancel={onClose}
    />
  );
}
