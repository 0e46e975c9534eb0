import CloudOff from "lucide-react-native/icons/cloud-off";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";
import { useOutbox } from "@features/outbox/hooks/useOutbox";
import { summarizeQueue } from "@features/outbox/utils/summarizeQueue";
import Banner from "@shared/components/Banner";

export default function ConnectionBanner({ syncStatus }) {
  const { t } = useTranslation();
  const isOnline = useOutbox((state) => state.isOnline);
  const isExplainedByQueueBanner = useOutbox(
    (state) =>
      state.isSessionExpired || summarizeQueue(state).status === "offline",
  );

  if (isExplainedByQueueBanner) return null;
  if (!isOnline)
    return (
      <Banner
        role="status"
        tone="warning"
        icon={CloudOff}
        message={t("thread.offline")}
      />
    );
  if (syncStatus === "reconnecting")
    return (
      <Banner
        role="status"
        tone="warning"
        icon={RefreshCw}
        message={t("thread.reconnecting")}
      />
    );
  return null;
}
