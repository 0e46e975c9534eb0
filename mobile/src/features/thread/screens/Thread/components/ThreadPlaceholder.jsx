import CloudOff from "lucide-react-native/icons/cloud-off";
import PenLine from "lucide-react-native/icons/pen-line";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useHasToken } from "@features/auth/hooks/useSession";
import SkeletonCards from "@shared/components/SkeletonCards";
import StatusMessage from "@shared/components/StatusMessage";
import { commonStyles } from "@shared/theme/commonStyles";

export default function ThreadPlaceholder({ isLoaded, isClosed, syncStatus }) {
  const { t } = useTranslation();
  const isLoading = useHasToken() && syncStatus === "connecting";

  function renderContent() {
    if (isLoaded)
      return (
        <StatusMessage
          icon={PenLine}
          title={t("thread.emptyTitle")}
          message={isClosed ? t("thread.askDesk") : t("thread.empty")}
        />
      );
    if (isLoading) return <SkeletonCards />;
    return (
      <StatusMessage
        icon={CloudOff}
        tone="warning"
        title={t("thread.notLoadedTitle")}
        message={isClosed ? t("thread.askDesk") : t("thread.notLoaded")}
      />
    );
  }

  return (
    <ScrollView
      tabIndex={0}
      style={commonStyles.fill}
      contentContainerStyle={styles.content}
    >
      {renderContent()}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
