import CloudOff from "lucide-react-native/icons/cloud-off";
import { useTranslation } from "react-i18next";
import { useOutbox } from "@features/outbox/hooks/useOutbox";
import Banner from "@shared/components/Banner";
import { useNow } from "@shared/hooks/useNow";
import { useDateFormatter } from "@shared/i18n/useDateFormatter";
import { isUnreachableError } from "@shared/libs/createApiClient";

const AGE_REFRESH_INTERVAL_MS = 15_000;

export default function StaleListBanner({ workspace }) {
  const { t } = useTranslation();
  const { formatAge } = useDateFormatter();
  const now = useNow(AGE_REFRESH_INTERVAL_MS);
  const isOnline = useOutbox((state) => state.isOnline);
  if (isOnline && !workspace.error) return null;

  const age = formatAge(workspace.fetchedAt, now);
  const isOffline = !isOnline || isUnreachableError(workspace.error);
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      message={
        isOffline
          ? t("tickers.offline", { age })
          : t("tickers.refreshFailed", { age })
      }
    />
  );
}
