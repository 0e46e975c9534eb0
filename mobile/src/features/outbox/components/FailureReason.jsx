import { useTranslation } from "react-i18next";
import { translateError } from "@shared/i18n/translateError";
import Typography from "@shared/theme/Typography";

export default function FailureReason({ item }) {
  const { t } = useTranslation();

  return (
    <Typography variant="label" color="danger">
      {t("queue.notSent", { reason: translateError(t, item.lastError) })}
    </Typography>
  );
}
