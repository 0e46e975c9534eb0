import { useMemo } from "react";
import { useStore } from "zustand";
import { useServices } from "@shared/hooks/useServices";

/** Returns the image source of the local file `fileName`, else of the server's `imagePath`. */
export function usePhotoSource({ fileName, imagePath }) {
  const { apiUrl, photoFiles, session } = useServices();
  const token = useStore(session.store, (state) => state.token);

  return useMemo(() => {
    if (fileName) return { uri: photoFiles.getUri(fileName) };
    // The photo of a draft or a scheduled entry is served to members only.
    return {
      uri: apiUrl + imagePath,
      headers: token ? { Authorization: `Bearer ${token}` } : undefined,
    };
  }, [apiUrl, photoFiles, token, fileName, imagePath]);
}
