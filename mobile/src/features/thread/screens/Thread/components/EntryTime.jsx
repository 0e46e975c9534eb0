import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDateFormatter } from "@shared/i18n/useDateFormatter";
import { commonStyles } from "@shared/theme/commonStyles";
import { textColors } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";

export default function EntryTime({ entry, isOwn }) {
  const { t } = useTranslation();
  const time = useDateFormatter().formatTime(entry.publishedAt);

  return (
    <View style={commonStyles.row}>
      <Typography variant="caption" color="muted">
        {entry.editedAt ? t("entry.edited", { time }) : time}
      </Typography>
      {isOwn && (
        <View accessible role="img" aria-label={t("entry.published")}>
          <Check size={16} color={textColors.success} />
        </View>
      )}
    </View>
  );
}
