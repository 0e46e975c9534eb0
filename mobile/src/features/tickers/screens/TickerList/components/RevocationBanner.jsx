import UserX from "lucide-react-native/icons/user-x";
import { useTranslation } from "react-i18next";
import { useSession } from "@features/auth/hooks/useSession";
import Banner from "@shared/components/Banner";
import { useServices } from "@shared/hooks/useServices";

export default function RevocationBanner() {
  const { t } = useTranslation();
  const { session } = useServices();
  const workspaceNames = useSession((state) => state.revokedWorkspaceNames);
  if (workspaceNames.length === 0) return null;

  return (
    <Banner
      icon={UserX}
      message={t("tickers.membershipRevoked", {
        workspaceNames: workspaceNames.join(", "),
      })}
      actionLabel={t("common.dismiss")}
      onAction={session.dismissRevocations}
    />
  );
}
