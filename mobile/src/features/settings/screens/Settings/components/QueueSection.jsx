import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useOutbox } from "@features/outbox/hooks/useOutbox";
import { isFailed } from "@features/outbox/utils/sendOrder";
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

  function describeLastError() {
    if (lastError)
      return `${formatTimestamp(lastError.at)} · ${translateError(t, lastError.code)}`;
    // After a restart, only a failed item still records its error.
    const failedItem = items.findLast(isFailed);
    return failedItem
      ? translateError(t, failedItem.lastError)
      : t("settings.noError");
  }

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
        value={describeLastError()}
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
