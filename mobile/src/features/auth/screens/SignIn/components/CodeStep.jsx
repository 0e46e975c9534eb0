import { MFA_CODE_LENGTH } from "@scenewire/contract/limits";
import { normalizeEmail } from "@scenewire/contract/text";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Button from "@shared/components/Button";
import TextButton from "@shared/components/TextButton";
import TopBar from "@shared/components/TopBar";
import { useAndroidBack } from "@shared/hooks/useAndroidBack";
import { showSuccessToast } from "@shared/libs/toast";
import Typography from "@shared/theme/Typography";
import CodeInput from "./CodeInput";
import SignInError from "./SignInError";
import StepLayout from "./StepLayout";

export default function CodeStep({
  credentials,
  credentialsMutation,
  codeMutation,
  onBack,
}) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { code: "" } });
  const {
    field: { value, onChange },
  } = useController({
    control,
    name: "code",
    rules: { required: true, minLength: MFA_CODE_LENGTH },
  });
  const submit = handleSubmit(({ code }) => codeMutation.mutate(code));
  useAndroidBack(onBack);

  function changeCode(code) {
    if (codeMutation.isError) codeMutation.reset();
    onChange(code);
  }

  function requestNewCode() {
    changeCode("");
    credentialsMutation.mutate(credentials, {
      onSuccess: () => showSuccessToast(t("code.resent")),
    });
  }

  return (
    <>
      <TopBar onBack={onBack} />
      <StepLayout
        heading={
          <>
            <Typography role="heading" variant="page" color="title">
              {t("code.title")}
            </Typography>
            <Typography color="title">
              {t("code.sentTo", { email: normalizeEmail(credentials.email) })}
            </Typography>
          </>
        }
        actions={
          <Button
            label={t("code.submit")}
            disabled={value.length < MFA_CODE_LENGTH}
            isBusy={codeMutation.isPending}
            onPress={submit}
          />
        }
      >
        <CodeInput
          value={value}
          isInvalid={codeMutation.error?.code === "code_invalid"}
          onChange={changeCode}
          onSubmit={submit}
        />
        <SignInError error={codeMutation.error ?? credentialsMutation.error} />
        <TextButton
          label={t("code.resend")}
          disabled={credentialsMutation.isPending}
          onPress={requestNewCode}
          style={styles.resend}
        />
      </StepLayout>
    </>
  );
}

const styles = StyleSheet.create({
  resend: { alignSelf: "flex-start" },
});
