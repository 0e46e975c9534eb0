import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ItemLabel from "@features/outbox/components/ItemLabel";
import { useQueueDescriptions } from "@features/outbox/hooks/useQueueDescriptions";
import Chip from "@shared/components/Chip";
import Dialog from "@shared/components/overlay/Dialog";
import Touchable from "@shared/components/Touchable";
import { commonStyles } from "@shared/theme/commonStyles";
import { textColors } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";

const MAX_LISTED_COUNT = 20;

function UnsentItemRow({ description }) {
  const { t } = useTranslation();
  const { item, state } = description;

  return (
    <View style={commonStyles.row}>
      <View style={commonStyles.fill}>
        <ItemLabel
          description={description}
          variant="bodyStrong"
          numberOfLines={1}
        />
        <Typography variant="caption" color="muted" numberOfLines={1}>
          {item.tickerTitle}
        </Typography>
      </View>
      {state === "failed" ? (
        <Chip tone="danger" label={t("itemState.failed")} />
      ) : (
        <Chip tone="warning" label={t("itemState.blocked")} />
      )}
    </View>
  );
}

export default function SignOutDialog({ onConfirm, onCancel }) {
  const { t } = useTranslation();
  const descriptions = useQueueDescriptions();
  const [shouldEraseUnsent, setShouldEraseUnsent] = useState(false);
  const count = descriptions.length;
  const Checkbox = shouldEraseUnsent ? SquareCheck : Square;
  const buttonProps = {
    confirmLabel: shouldEraseUnsent
      ? t("signOut.eraseAndConfirm")
      : t("signOut.confirm"),
    cancelLabel: t("signOut.cancel"),
    onConfirm: () => onConfirm({ shouldEraseUnsent }),
    onCancel,
  };

  if (count === 0)
    return (
      <Dialog
        title={t("signOut.title")}
        message={t("signOut.needsConnection")}
        {...buttonProps}
      />
    );

  return (
    <Dialog
      title={t("signOut.unsentTitle", { count })}
      message={shouldEraseUnsent ? t("signOut.erased") : t("signOut.kept")}
      {...buttonProps}
    >
      {descriptions.slice(0, MAX_LISTED_COUNT).map((description) => (
        <UnsentItemRow
          key={description.item.localId}
          description={description}
        />
      ))}
      {count > MAX_LISTED_COUNT && (
        <Typography color="muted">
          {t("signOut.more", { hiddenCount: count - MAX_LISTED_COUNT })}
        </Typography>
      )}
      <Touchable
        role="checkbox"
        aria-checked={shouldEraseUnsent}
        onPress={() => setShouldEraseUnsent(!shouldEraseUnsent)}
        style={commonStyles.row}
      >
        <Checkbox
          size={22}
          color={shouldEraseUnsent ? textColors.danger : textColors.muted}
        />
        <Typography variant="label" color="neutral" style={commonStyles.fill}>
          {t("signOut.erase")}
        </Typography>
      </Touchable>
    </Dialog>
  );
}
