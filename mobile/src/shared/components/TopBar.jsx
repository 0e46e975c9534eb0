import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { sizes } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";
import IconButton from "./IconButton";

/** A Back button, followed by a centred `title` or by `children`. */
export default function TopBar({ title, onBack, children }) {
  const { t } = useTranslation();

  return (
    <View style={styles.bar}>
      <IconButton
        icon={ChevronLeft}
        size={28}
        label={t("common.back")}
        onPress={onBack}
      />
      {title ? (
        <Typography
          role="heading"
          variant="header"
          color="title"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Typography>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    minHeight: sizes.header,
    paddingLeft: 6,
    paddingRight: sizes.gutter,
  },
  title: { flex: 1, marginRight: 38, textAlign: "center" },
});
