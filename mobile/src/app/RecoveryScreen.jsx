import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { useTranslation } from "react-i18next";
import Glow from "@shared/components/Glow";
import Screen from "@shared/components/Screen";
import StatusMessage from "@shared/components/StatusMessage";

export default function RecoveryScreen({ onContinue }) {
  const { t } = useTranslation();

  return (
    <Screen background={<Glow variant="faint" />}>
      <StatusMessage
        icon={LifeBuoy}
        tone="warning"
        title={t("crash.title")}
        message={t("crash.message")}
        actionLabel={t("crash.continue")}
        onAction={onContinue}
      />
    </Screen>
  );
}
