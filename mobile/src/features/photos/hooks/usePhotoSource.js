import { useMemo } from "react";
import { useStore } from "zustand";
import { useServices } from "@shared/hooks/useServices";

/** Returns the image source of the local file `fileName`, else of the server's `imagePath`. */
export function usePhotoSource({ fileName, imagePath }) {
  const { apiUrl, photoFiles, sentPhotoCache, session } = useServices();
  const token = useStore(session.store, (state) => state.token);
  const localFileName = useStore(sentPhotoCache.store, (copy) =>
    copy.imagePath === imagePath ? copy.fileName : fileName,
  );

  return useMemo(() => {
    if (localFileName) return { uri: photoFiles.getUri(localFileName) };
    // The photo of a draft or a scheduled entry is served to members only.
    return {
      uri: apiUrl + imagePath,
      cacheKey: imagePath,
      headers: token ? { Authorization: `Bearer ${token}` } : undefined,
    };
  }, [apiUrl, photoFiles, token, localFileName, imagePath]);
}
