import { useRef } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Input from "@shared/components/Input";
import { colors, fonts, sizes } from "@shared/theme/tokens.json";
import LengthCounter from "./LengthCounter";
import SendButton from "./SendButton";

// There is no maxLength: it counts UTF-16 units and silently cuts a paste.
function ComposerInput({ control, name, ...inputProps }) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field }) => (
        <Input
          value={field.value}
          onChangeText={field.onChange}
          {...inputProps}
        />
      )}
    />
  );
}

export default function ComposerFields({
  composer,
  isEnabled,
  isEditing,
  onSend,
}) {
  const { t } = useTranslation();
  const { control } = composer.form;
  const bodyRef = useRef(null);

  function send() {
    bodyRef.current.focus();
    onSend();
  }

  return (
    <>
      <ComposerInput
        control={control}
        name="headline"
        aria-label={t("composer.headline")}
        placeholder={t("composer.headline")}
        readOnly={!isEnabled}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => bodyRef.current.focus()}
        style={styles.headline}
      />
      <LengthCounter control={control} name="headline" style={styles.counter} />
      <View style={styles.bodyRow}>
        <ComposerInput
          ref={bodyRef}
          control={control}
          name="body"
          aria-label={t("composer.body")}
          placeholder={t("composer.bodyPlaceholder")}
          readOnly={!isEnabled}
          multiline
          style={styles.body}
        />
        <SendButton
          composer={composer}
          isEditing={isEditing}
          isEnabled={isEnabled}
          onPress={send}
        />
      </View>
      <LengthCounter control={control} name="body" style={styles.counter} />
    </>
  );
}

const styles = StyleSheet.create({
  headline: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 12,
    paddingVertical: 0,
    fontFamily: fonts.semibold,
  },
  bodyRow: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: 6,
    marginLeft: 12,
    marginRight: 6,
    paddingVertical: 5,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  body: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: 0,
    paddingTop: 11,
    paddingBottom: 11,
  },
  counter: { paddingHorizontal: 12, paddingBottom: 6 },
});
