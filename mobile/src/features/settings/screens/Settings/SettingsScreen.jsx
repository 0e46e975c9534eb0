import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useOutbox } from "@features/outbox/hooks/useOutbox";
import Button from "@shared/components/Button";
import Screen from "@shared/components/Screen";
import TopBar from "@shared/components/TopBar";
import { useServices } from "@shared/hooks/useServices";
import { useStorageWrite } from "@shared/hooks/useStorageWrite";
import AccountSummary from "./components/AccountSummary";
import LanguageSection from "./components/LanguageSection";
import QueueSection from "./components/QueueSection";
import SignOutDialog from "./components/SignOutDialog";

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { signOut } = useServices();
  const awaitWrite = useStorageWrite();
  // Offline, a mistaken tap would lock the editor out until the signal returns.
  const needsWarning = useOutbox(
    (state) => state.items.length > 0 || !state.isOnline,
  );
  const [isWarningOpen, setIsWarningOpen] = useState(false);

  function requestSignOut() {
    if (needsWarning) setIsWarningOpen(true);
    else awaitWrite(signOut({ shouldEraseUnsent: false }));
  }

  return (
    <Screen>
      <TopBar title={t("settings.title")} onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={styles.content}>
        <AccountSummary />
        <LanguageSection />
        <QueueSection />
        <Button
          variant="destructive"
          label={t("signOut.confirm")}
          onPress={requestSignOut}
        />
      </ScrollView>
      {isWarningOpen && (
        <SignOutDialog
          onConfirm={(options) => awaitWrite(signOut(options))}
          onCancel={() => setIsWarningOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: 26,
    paddingHorizontal: 24,
    paddingTop: 12,
    paddingBottom: 24,
  },
});
