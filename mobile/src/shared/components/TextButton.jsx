import Typography from "@shared/theme/Typography";
import Touchable from "./Touchable";

export default function TextButton({
  label,
  variant = "bodyStrong",
  color,
  ...touchableProps
}) {
  return (
    <Touchable {...touchableProps}>
      <Typography variant={variant} color={color}>
        {label}
      </Typography>
    </Touchable>
  );
}
