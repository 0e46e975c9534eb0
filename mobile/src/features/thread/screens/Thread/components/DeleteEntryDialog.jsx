import { useTranslation } from "react-i18next";
import Dialog from "@shared/components/overlay/Dialog";

function getMessage(t, entry, isPhotoOnly) {
  if (isPhotoOnly) return t("entry.deletePhotoOnly");
  if (entry.pending?.isUnsent) return t("entry.deleteUnsent");
  return entry.publishedAt
    ? t("entry.deletePublished")
    : t("entry.deleteUnpublished");
}

export default function DeleteEntryDialog({
  entry,
  isPhotoOnly,
  ...dialogProps
}) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t("entry.deleteTitle")}
      message={getMessage(t, entry, isPhotoOnly)}
      confirmLabel={t("common.delete")}
      {...dialogProps}
    />
  );
}
