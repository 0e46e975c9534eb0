import { TextInput } from "react-native";
import { commonStyles } from "@shared/theme/commonStyles";
import { colors, textColors } from "@shared/theme/tokens.json";
import { MAX_FONT_SCALE } from "@shared/theme/Typography";

/** An unframed TextInput in the app's type and colours. */
export default function Input({ style, ...inputProps }) {
  return (
    <TextInput
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={textColors.muted}
      selectionColor={colors.accent}
      style={[commonStyles.inputText, style]}
      {...inputProps}
    />
  );
}
