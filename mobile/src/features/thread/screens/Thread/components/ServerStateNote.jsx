import { useTranslation } from "react-i18next";
import { useDateFormatter } from "@shared/i18n/useDateFormatter";
import Typography from "@shared/theme/Typography";

function getNote(t, formatTimestamp, { state, pending }) {
  if (pending.isStillPublic)
    return pending.isDeleting
      ? t("pending.deleteStillPublic")
      : t("pending.photoStillPublic");
  if (pending.stillScheduledFor)
    return t("pending.stillScheduled", {
      time: formatTimestamp(pending.stillScheduledFor),
    });
  if (pending.isDeleting) return t("pending.deleting");
  if (!pending.isUnsent) return t("pending.change");
  if (state === "scheduled") return t("pending.scheduledOnPhone");
  return state === "draft" ? t("pending.draftOnPhone") : null;
}

/** Says what is still true on the server while a change to `entry` waits. */
export default function ServerStateNote({ entry }) {
  const { t } = useTranslation();
  const note = getNote(t, useDateFormatter().formatTimestamp, entry);
  if (!note) return null;

  return (
    <Typography variant="label" color="warning">
      {note}
    </Typography>
  );
}
