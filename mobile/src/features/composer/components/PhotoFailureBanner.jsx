import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import ErrorBanner from "@shared/components/ErrorBanner";
import { translateError } from "@shared/i18n/translateError";

export default function PhotoFailureBanner({ failure, onDismiss }) {
  const { t } = useTranslation();

  function openSettings() {
    onDismiss();
    Linking.openSettings();
  }

  if (failure.deniedSource) {
    return (
      <ErrorBanner
        message={t(`permissionDenied.${failure.deniedSource}`)}
        actionLabel={t("photo.openSettings")}
        onAction={openSettings}
      />
    );
  }
  return (
    <ErrorBanner
      message={t("photo.notAttached", {
        reason: translateError(t, failure.errorCode),
      })}
      actionLabel={t("common.dismiss")}
      onAction={onDismiss}
    />
  );
}
