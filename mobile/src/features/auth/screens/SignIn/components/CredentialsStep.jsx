import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet } from "react-native";
import Button from "@shared/components/Button";
import FormField from "@shared/components/FormField";
import IconButton from "@shared/components/IconButton";
import TextButton from "@shared/components/TextButton";
import { useServices } from "@shared/hooks/useServices";
import { commonStyles } from "@shared/theme/commonStyles";
import Typography from "@shared/theme/Typography";
import SignInError from "./SignInError";
import StepLayout from "./StepLayout";
import Wordmark from "./Wordmark";

export default function CredentialsStep({ expiredUser, mutation, onPostpone }) {
  const { t, i18n } = useTranslation();
  const { apiUrl } = useServices();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { email: expiredUser?.email ?? "", password: "" },
  });
  const submit = handleSubmit((credentials) => mutation.mutate(credentials));

  return (
    <StepLayout
      heading={
        <>
          <Wordmark />
          <Typography color="title">
            {expiredUser ? t("signIn.expired") : t("signIn.tagline")}
          </Typography>
        </>
      }
      actions={
        <>
          <SignInError error={mutation.error} />
          <Button
            label={t("signIn.submit")}
            isBusy={mutation.isPending}
            onPress={submit}
          />
          {expiredUser ? (
            <TextButton
              label={t("signIn.postpone")}
              onPress={onPostpone}
              style={styles.postpone}
            />
          ) : (
            <Typography
              variant="caption"
              color="title"
              style={commonStyles.centeredText}
            >
              {t("signIn.accountHint")}
            </Typography>
          )}
        </>
      }
    >
      <FormField
        control={control}
        name="email"
        rules={{
          validate: (email) => email.includes("@") || t("signIn.emailRequired"),
        }}
        label={t("signIn.email")}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("password")}
      />
      <FormField
        control={control}
        name="password"
        rules={{ required: t("signIn.passwordRequired") }}
        label={t("signIn.password")}
        secureTextEntry={!isPasswordVisible}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
        accessory={
          <IconButton
            icon={isPasswordVisible ? EyeOff : Eye}
            size={20}
            label={
              isPasswordVisible
                ? t("signIn.hidePassword")
                : t("signIn.showPassword")
            }
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      <TextButton
        role="link"
        label={t("signIn.resetPassword")}
        onPress={() =>
          Linking.openURL(`${apiUrl}/dashboard/reset?lang=${i18n.language}`)
        }
        style={styles.resetLink}
      />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  resetLink: { alignSelf: "flex-start", marginTop: -6 },
  postpone: { alignItems: "center" },
});
