import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useOutbox } from "@features/outbox/hooks/useOutbox";
import { translateError } from "@shared/i18n/translateError";
import { useDateFormatter } from "@shared/i18n/useDateFormatter";
import { textColors } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";
import SettingsRow from "./SettingsRow";

export default function QueueSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimestamp } = useDateFormatter();
  const { items, lastError, lastSentAt } = useOutbox();

  return (
    <View>
      <Typography role="heading" aria-level={2} variant="section">
        {t("queue.title")}
      </Typography>
      <SettingsRow
        label={t("settings.pending")}
        value={items.length}
        accessory={<ChevronRight size={20} color={textColors.muted} />}
        onPress={() => navigation.navigate("Queue")}
      />
      <SettingsRow
        label={t("settings.lastError")}
        value={
          lastError
            ? `${formatTimestamp(lastError.at)} · ${translateError(t, lastError.code)}`
            : t("settings.noError")
        }
      />
      {lastSentAt && (
        <SettingsRow
          label={t("settings.lastSent")}
          value={formatTimestamp(lastSentAt)}
        />
      )}
    </View>
  );
}
