import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useTranslation } from "react-i18next";
import Button from "@shared/components/Button";
import ButtonRow from "@shared/components/ButtonRow";
import { useServices } from "@shared/hooks/useServices";
import { useStorageWrite } from "@shared/hooks/useStorageWrite";

export default function FailedItemButtons({ description, onDiscard }) {
  const { t } = useTranslation();
  const { outbox } = useServices();
  const awaitWrite = useStorageWrite();
  const { item, canResend, canResendWithoutPhoto } = description;

  return (
    <ButtonRow>
      {canResend && (
        <Button
          icon={RotateCw}
          label={t("queue.resend")}
          onPress={() => awaitWrite(outbox.resendItem(item.localId))}
        />
      )}
      <Button
        variant="secondary"
        label={t("common.delete")}
        onPress={() => onDiscard(item.localId)}
      />
      {canResendWithoutPhoto && (
        <Button
          variant="secondary"
          label={t("queue.resendWithoutPhoto")}
          onPress={() =>
            awaitWrite(outbox.resendItemWithoutPhoto(item.localId))
          }
        />
      )}
    </ButtonRow>
  );
}
