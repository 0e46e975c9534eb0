import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useUnsentCounts } from "@features/outbox/hooks/useUnsentCounts";
import Sheet from "@shared/components/overlay/Sheet";
import { useServices } from "@shared/hooks/useServices";
import { colors, textColors } from "@shared/theme/tokens.json";
import WorkspaceRow from "./WorkspaceRow";

export default function WorkspaceSwitcher({ workspaces, activeWorkspace }) {
  const { t } = useTranslation();
  const { session } = useServices();
  const unsentByWorkspaceId = useUnsentCounts("workspaceId");
  const [isOpen, setIsOpen] = useState(false);

  function selectWorkspace(workspaceId) {
    setIsOpen(false);
    session.selectWorkspace(workspaceId);
  }

  return (
    <>
      <WorkspaceRow
        aria-label={t("workspaces.switch")}
        accessibilityHint={activeWorkspace.workspaceName}
        workspace={activeWorkspace}
        showsRole
        showsActivity={activeWorkspace.tickers?.length > 0}
        accessory={<ChevronDown size={20} color={textColors.muted} />}
        onPress={() => setIsOpen(true)}
        style={styles.active}
      />
      {isOpen && (
        <Sheet title={t("workspaces.title")} onClose={() => setIsOpen(false)}>
          {workspaces.map((workspace) => (
            <WorkspaceRow
              key={workspace.workspaceId}
              role="radio"
              aria-checked={workspace === activeWorkspace}
              workspace={workspace}
              showsRole
              unsentCounts={unsentByWorkspaceId.get(workspace.workspaceId)}
              accessory={
                workspace === activeWorkspace && (
                  <Check size={20} color={textColors.success} />
                )
              }
              onPress={() => selectWorkspace(workspace.workspaceId)}
              style={
                workspace === activeWorkspace ? styles.active : styles.inactive
              }
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  active: { backgroundColor: colors.accentSurface },
  inactive: { backgroundColor: colors.sheetRow },
});
