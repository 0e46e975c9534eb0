import Clock from "lucide-react-native/icons/clock";
import Pencil from "lucide-react-native/icons/pencil";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSession } from "@features/auth/hooks/useSession";
import Chip from "@shared/components/Chip";
import { useDateFormatter } from "@shared/i18n/useDateFormatter";
import { commonStyles } from "@shared/theme/commonStyles";
import Typography from "@shared/theme/Typography";

function StateChip({ entry }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormatter();
  if (entry.state === "draft")
    return <Chip icon={Pencil} label={t("strip.draft")} />;

  const time = formatTimestamp(entry.scheduledFor);
  if (entry.missed)
    return (
      <Chip
        tone="danger"
        icon={TriangleAlert}
        label={t("strip.missed", { time })}
      />
    );
  return <Chip tone="info" icon={Clock} label={t("strip.due", { time })} />;
}

/** The author and the state of a draft or a scheduled entry. */
export default function UnpublishedByline({ entry }) {
  const { t } = useTranslation();
  const isOwn = useSession((state) => state.user?.id === entry.authorId);

  return (
    <View style={commonStyles.wrappingRow}>
      <Typography
        variant="caption"
        color="muted"
        numberOfLines={1}
        style={styles.author}
      >
        {isOwn ? t("entry.you") : entry.authorName}
      </Typography>
      <StateChip entry={entry} />
    </View>
  );
}

const styles = StyleSheet.create({
  author: { flexGrow: 1, flexBasis: 60 },
});
