import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Avatar from "@shared/components/Avatar";
import Touchable from "@shared/components/Touchable";
import { commonStyles } from "@shared/theme/commonStyles";
import { radii } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";
import UnsentChips from "../../../components/UnsentChips";

function describeActivity(t, tickers) {
  if (!tickers) return null;
  if (tickers.length === 0) return t("workspaces.empty");
  const count = tickers.filter((ticker) => ticker.status === "running").length;
  return count === 0
    ? t("workspaces.noneRunning")
    : t("workspaces.running", { count });
}

export default function WorkspaceRow({
  workspace,
  showsRole,
  showsActivity,
  unsentCounts,
  accessory,
  style,
  ...touchableProps
}) {
  const { t } = useTranslation();
  const details = [
    showsRole && t(`roles.${workspace.role}`),
    showsActivity && describeActivity(t, workspace.tickers),
  ];

  return (
    <Touchable style={[styles.row, style]} {...touchableProps}>
      <Avatar name={workspace.workspaceName} variant="workspace" />
      <View style={commonStyles.fill}>
        <Typography variant="headline" numberOfLines={1}>
          {workspace.workspaceName}
        </Typography>
        <View style={commonStyles.wrappingRow}>
          <Typography variant="caption" color="muted">
            {details.filter(Boolean).join(" · ")}
          </Typography>
          <UnsentChips {...unsentCounts} />
        </View>
      </View>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radii.control,
  },
});
