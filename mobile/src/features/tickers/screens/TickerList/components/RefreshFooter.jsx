import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import Touchable from "@shared/components/Touchable";
import { commonStyles } from "@shared/theme/commonStyles";
import { textColors } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";

/** The alternative to the pull gesture, for screen readers and switch control. */
export default function RefreshFooter({ isRefreshing, onRefresh }) {
  const { t } = useTranslation();

  return (
    <Touchable
      aria-busy={isRefreshing}
      onPress={onRefresh}
      style={[commonStyles.row, styles.footer]}
    >
      {isRefreshing ? (
        <ActivityIndicator aria-hidden color={textColors.muted} />
      ) : (
        <RefreshCw size={15} color={textColors.muted} />
      )}
      <Typography variant="label" color="muted">
        {t("tickers.refresh")}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  footer: { alignSelf: "center", marginBottom: 12, paddingHorizontal: 16 },
});
