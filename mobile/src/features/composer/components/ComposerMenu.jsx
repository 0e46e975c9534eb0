import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Camera from "lucide-react-native/icons/camera";
import ImageIcon from "lucide-react-native/icons/image";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import Sheet from "@shared/components/overlay/Sheet";
import SheetRow from "@shared/components/overlay/SheetRow";
import { useCanSubmit } from "../hooks/useCanSubmit";

export default function ComposerMenu({
  composer,
  isEditing,
  onPickPhoto,
  onSaveDraft,
  onSchedule,
  onClose,
}) {
  const { t } = useTranslation();
  const canSubmit = useCanSubmit(composer);

  return (
    <Sheet label={t("composer.moreOptions")} onClose={onClose}>
      <SheetRow
        icon={Camera}
        label={t("composer.camera")}
        onPress={() => onPickPhoto("camera")}
      />
      <SheetRow
        icon={ImageIcon}
        label={t("composer.library")}
        onPress={() => onPickPhoto("library")}
      />
      {!isEditing && (
        <>
          <SheetRow
            icon={Pencil}
            label={t("composer.saveDraft")}
            disabled={!canSubmit}
            onPress={onSaveDraft}
          />
          <SheetRow
            icon={CalendarClock}
            label={t("composer.schedule")}
            disabled={!canSubmit}
            onPress={onSchedule}
          />
        </>
      )}
    </Sheet>
  );
}
