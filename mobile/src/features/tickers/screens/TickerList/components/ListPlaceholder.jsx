import CloudOff from "lucide-react-native/icons/cloud-off";
import Radio from "lucide-react-native/icons/radio";
import { useTranslation } from "react-i18next";
import { useHasToken } from "@features/auth/hooks/useSession";
import SkeletonCards from "@shared/components/SkeletonCards";
import StatusMessage from "@shared/components/StatusMessage";
import { translateError } from "@shared/i18n/translateError";

/** Stands where the sections would, while `workspace` has no tickers to show. */
export default function ListPlaceholder({ workspace }) {
  const { t } = useTranslation();
  const errorCode = useHasToken() ? workspace.error?.code : "session_expired";

  if (workspace.tickers)
    return (
      <StatusMessage
        icon={Radio}
        title={t("tickers.emptyTitle")}
        message={t("tickers.empty")}
      />
    );
  if (!errorCode) return <SkeletonCards />;
  return (
    <StatusMessage
      icon={CloudOff}
      tone="warning"
      title={t("tickers.loadFailed")}
      message={translateError(t, errorCode)}
    />
  );
}
