import { SUPPORTED_LOCALES } from "@scenewire/contract/locales";
import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { queryKeys } from "@shared/cache/queryKeys";
import { useServices } from "@shared/hooks/useServices";
import { textColors } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";
import SettingsRow from "./SettingsRow";

export default function LanguageSection() {
  const { t, i18n } = useTranslation();
  const { queryClient, session } = useServices();

  function selectLocale(locale) {
    session.selectLocale(locale);
    queryClient.invalidateQueries({ queryKey: queryKeys.account() });
  }

  return (
    <View role="radiogroup" aria-label={t("settings.language")}>
      <Typography role="heading" aria-level={2} variant="section">
        {t("settings.language")}
      </Typography>
      {SUPPORTED_LOCALES.map((locale) => (
        <SettingsRow
          key={locale}
          role="radio"
          aria-checked={locale === i18n.language}
          label={t("settings.languageName", { lng: locale })}
          accessory={
            locale === i18n.language && (
              <Check size={20} color={textColors.success} />
            )
          }
          onPress={() => selectLocale(locale)}
        />
      ))}
    </View>
  );
}
