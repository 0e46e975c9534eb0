import Copy from "lucide-react-native/icons/copy";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import IconButton from "@shared/components/IconButton";
import { useDateFormatter } from "@shared/i18n/useDateFormatter";
import { copyEntryText, hasEntryText } from "@shared/libs/copyEntryText";
import { commonStyles } from "@shared/theme/commonStyles";
import { sizes } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";
import FailedItemButtons from "../../../components/FailedItemButtons";
import ItemLabel from "../../../components/ItemLabel";
import ItemProgress from "../../../components/ItemProgress";
import ItemStateChip from "../../../components/ItemStateChip";

export default function QueueItemCard({ description, onDiscard }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormatter();
  const { item, text } = description;
  const isFailed = description.state === "failed";
  const operation =
    item.op === "create" ? (item.payload?.state ?? "published") : item.op;

  return (
    <View
      testID="queue-item"
      style={[
        commonStyles.card,
        styles.card,
        isFailed && commonStyles.failedCard,
      ]}
    >
      <View style={commonStyles.wrappingRow}>
        <Typography
          variant="label"
          color="neutral"
          numberOfLines={1}
          style={styles.tickerTitle}
        >
          {item.tickerTitle}
        </Typography>
        <ItemStateChip description={description} />
      </View>
      <ItemLabel
        description={description}
        variant="headline"
        numberOfLines={2}
      />
      {text?.headline && text.body ? (
        <Typography numberOfLines={2}>{text.body}</Typography>
      ) : null}
      <ItemProgress description={description} />
      <View style={styles.footer}>
        <Typography variant="caption" color="muted" style={commonStyles.fill}>
          {text &&
            `${t(`operation.${operation}`)} · ${formatTimestamp(item.createdAt)}`}
        </Typography>
        {hasEntryText(text) && (
          <IconButton
            icon={Copy}
            size={18}
            color="neutral"
            label={t("entry.copy")}
            onPress={() => copyEntryText(t, text)}
          />
        )}
        {!isFailed && (
          <IconButton
            icon={Trash}
            size={18}
            color="neutral"
            label={t("common.delete")}
            onPress={() => onDiscard(item.localId)}
          />
        )}
      </View>
      {isFailed && (
        <FailedItemButtons description={description} onDiscard={onDiscard} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, marginHorizontal: sizes.gutter, marginBottom: 10 },
  tickerTitle: { flexGrow: 1, flexBasis: 90 },
  footer: {
    flexDirection: "row",
    alignItems: "center",
    marginVertical: -6,
    marginRight: -12,
  },
});
