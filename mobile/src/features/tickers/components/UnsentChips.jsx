import Clock from "lucide-react-native/icons/clock";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import Chip from "@shared/components/Chip";

export default function UnsentChips({ queuedCount = 0, failedCount = 0 }) {
  const { t } = useTranslation();

  return (
    <>
      {queuedCount > 0 && (
        <Chip
          tone="warning"
          icon={Clock}
          label={t("tickers.queued", { count: queuedCount })}
        />
      )}
      {failedCount > 0 && (
        <Chip
          tone="danger"
          icon={TriangleAlert}
          label={t("tickers.failed", { count: failedCount })}
        />
      )}
    </>
  );
}
