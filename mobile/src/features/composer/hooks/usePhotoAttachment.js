import { useEffect, useEffectEvent, useState } from "react";
import {
  pickPhoto,
  recoverPendingPhoto,
} from "@features/photos/services/photoPicker";
import { preparePhoto } from "@features/photos/services/preparePhoto";
import { useServices } from "@shared/hooks/useServices";
import { createId } from "@shared/libs/createId";

/** Picks photos into `composer`. `failure` is `{ deniedSource }`, `{ errorCode }` or null. */
export function usePhotoAttachment({ composer, onPicked }) {
  const { photoFiles } = useServices();
  const [failure, setFailure] = useState(null);

  async function attachFile(uri) {
    const attachment = composer.attachPhoto(
      preparePhoto({ uri, photoFiles, createId }),
    );
    onPicked();
    await attachment;
  }

  async function pickFromSource(source) {
    setFailure(null);
    // Android may kill the app while the camera is open.
    await composer.autosave();
    try {
      const { status, uri } = await pickPhoto(source);
      if (status === "denied") setFailure({ deniedSource: source });
      if (status === "picked") await attachFile(uri);
    } catch (error) {
      setFailure({ errorCode: error.code });
    }
  }

  const attachRecoveredFile = useEffectEvent((uri) => uri && attachFile(uri));
  useEffect(() => {
    recoverPendingPhoto()
      .then((uri) => attachRecoveredFile(uri))
      .catch((error) => setFailure({ errorCode: error.code }));
  }, []);

  return { failure, pickFromSource, dismissFailure: () => setFailure(null) };
}
