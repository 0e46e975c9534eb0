import { useTranslation } from "react-i18next";
import ErrorBanner from "@shared/components/ErrorBanner";
import { translateError } from "@shared/i18n/translateError";
import { isUnreachableError } from "@shared/libs/createApiClient";

export default function SignInError({ error }) {
  const { t } = useTranslation();
  if (!error) return null;

  return (
    <ErrorBanner
      message={
        isUnreachableError(error)
          ? t("signIn.offline")
          : translateError(t, error.code)
      }
    />
  );
}
