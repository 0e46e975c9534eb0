import { useTranslation } from "react-i18next";
import { getEntryLabel } from "@shared/i18n/getEntryLabel";
import { commonStyles } from "@shared/theme/commonStyles";
import Typography from "@shared/theme/Typography";

/** Names an item's entry, struck through if the item deletes it. */
export default function ItemLabel({
  description: { item, text },
  ...textProps
}) {
  const { t } = useTranslation();

  return (
    <Typography
      style={item.op === "delete" && commonStyles.deletedText}
      {...textProps}
    >
      {getEntryLabel(t, text)}
    </Typography>
  );
}
