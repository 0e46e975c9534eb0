import { Text } from "react-native";

// Tailwind generates only the class names that appear whole in the source.
const VARIANT_CLASSES = {
  brand: "font-semibold text-brand",
  page: "font-semibold text-page",
  header: "font-semibold text-header",
  section: "font-semibold text-section",
  headline: "font-semibold text-headline",
  row: "font-medium text-headline",
  body: "font-regular text-body",
  bodyStrong: "font-medium text-body",
  label: "font-medium text-label",
  caption: "font-regular text-label",
  chip: "font-medium text-chip",
};

const COLOR_CLASSES = {
  primary: "text-primary",
  title: "text-title",
  neutral: "text-neutral",
  muted: "text-muted",
  inverse: "text-inverse",
  success: "text-success",
  warning: "text-warning",
  danger: "text-danger",
  info: "text-info",
};

export const MAX_FONT_SCALE = 2;

export default function Typography({
  variant = "body",
  color = "primary",
  ...textProps
}) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]}`}
      {...textProps}
    />
  );
}
