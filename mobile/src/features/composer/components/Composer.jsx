import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useEntryHold } from "@features/outbox/hooks/useEntryHold";
import { getEntryPhoto } from "@features/photos/utils/getEntryPhoto";
import Banner from "@shared/components/Banner";
import IconButton from "@shared/components/IconButton";
import { useStorageWrite } from "@shared/hooks/useStorageWrite";
import { showSuccessToast } from "@shared/libs/toast";
import { colors, radii, sizes } from "@shared/theme/tokens.json";
import { usePhotoAttachment } from "../hooks/usePhotoAttachment";
import { UNCHANGED_PHOTO } from "../store/createComposer";
import AttachedPhoto from "./AttachedPhoto";
import ComposerFields from "./ComposerFields";
import ComposerMenu from "./ComposerMenu";
import PhotoFailureBanner from "./PhotoFailureBanner";
import PhotoSheet from "./PhotoSheet";
import ScheduleSheet from "./ScheduleSheet";

/** `editedEntry` is the entry under edit as the thread shows it now, or undefined. */
function Composer({
  composer,
  ticker,
  editedEntry,
  isAcceptingEntries,
  onEntrySent,
}) {
  const { t } = useTranslation();
  const awaitWrite = useStorageWrite();
  const [openSheet, setOpenSheet] = useState(null);
  const isLoaded = useStore(composer.store, (state) => state.isLoaded);
  const isPreparingPhoto = useStore(
    composer.store,
    (state) => state.photoPromise !== null,
  );
  const attachedPhoto = useStore(composer.store, (state) =>
    state.photoPromise ? null : state.photo,
  );
  const { failure, pickFromSource, dismissFailure } = usePhotoAttachment({
    composer,
    onPicked: () => setOpenSheet("photo"),
  });
  useEntryHold(editedEntry?.id);

  const isEditing = Boolean(editedEntry);
  // A closed ticker still takes corrections.
  const isEnabled = isLoaded && (isAcceptingEntries || isEditing);
  const photo =
    attachedPhoto === UNCHANGED_PHOTO
      ? getEntryPhoto(editedEntry)
      : attachedPhoto;
  const hasPhoto = isPreparingPhoto || photo !== null;
  const closeSheet = () => setOpenSheet(null);

  async function send() {
    dismissFailure();
    if (isEditing) await awaitWrite(composer.submitEdit({ ticker }));
    else if (
      await awaitWrite(composer.submitEntry({ ticker, state: "published" }))
    )
      onEntrySent();
  }

  async function submitUnpublished(options, successMessage) {
    closeSheet();
    if (await awaitWrite(composer.submitEntry({ ticker, ...options })))
      showSuccessToast(successMessage);
  }

  function pickPhoto(source) {
    closeSheet();
    pickFromSource(source);
  }

  return (
    <View style={styles.composer}>
      {failure && (
        <PhotoFailureBanner failure={failure} onDismiss={dismissFailure} />
      )}
      {isEditing && (
        <Banner
          tone="info"
          icon={Pencil}
          message={t("composer.editing")}
          actionLabel={t("common.cancel")}
          onAction={composer.cancelEdit}
        />
      )}
      <View
        aria-disabled={!isEnabled}
        style={[styles.controls, !isEnabled && styles.disabled]}
      >
        <IconButton
          icon={Plus}
          label={t("composer.moreOptions")}
          disabled={!isEnabled}
          onPress={() => setOpenSheet("menu")}
          style={styles.menuButton}
        />
        <View style={styles.box}>
          {hasPhoto && (
            <AttachedPhoto
              composer={composer}
              photo={photo}
              onPress={() => setOpenSheet("photo")}
            />
          )}
          <ComposerFields
            composer={composer}
            isEnabled={isEnabled}
            isEditing={isEditing}
            onSend={send}
          />
        </View>
      </View>

      {openSheet === "menu" && (
        <ComposerMenu
          composer={composer}
          isEditing={isEditing}
          onPickPhoto={pickPhoto}
          onSaveDraft={() =>
            submitUnpublished({ state: "draft" }, t("composer.draftSaved"))
          }
          onSchedule={() => setOpenSheet("schedule")}
          onClose={closeSheet}
        />
      )}
      {openSheet === "photo" && hasPhoto && (
        <PhotoSheet composer={composer} photo={photo} onClose={closeSheet} />
      )}
      {openSheet === "schedule" && (
        <ScheduleSheet
          onConfirm={(scheduledFor) =>
            submitUnpublished(
              { state: "scheduled", scheduledFor },
              t("composer.scheduleSaved"),
            )
          }
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

export default memo(Composer);

const styles = StyleSheet.create({
  composer: {
    gap: 8,
    paddingHorizontal: sizes.gutter,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  controls: { flexDirection: "row", alignItems: "flex-end", gap: 8 },
  disabled: { opacity: 0.45 },
  menuButton: {
    width: 46,
    height: 46,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
  box: { flex: 1, borderRadius: radii.field, backgroundColor: colors.field },
});
