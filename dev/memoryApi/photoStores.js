export function createPhotoStore({ tables }) {
  const listPhotos = () => [...tables.photos.values()];

  function savePhoto(photo) {
    tables.photos.set(photo.id, photo);
    return photo;
  }

  return {
    async openUpload({ alt, now, ...upload }) {
      const photo = listPhotos().find(
        ({ entryId, authorId, sha256, state }) =>
          entryId === upload.entryId &&
          authorId === upload.authorId &&
          sha256 === upload.sha256 &&
          state !== "removed",
      ) ?? { ...upload, state: "uploading", alt: "" };
      return savePhoto({ ...photo, alt: alt ?? photo.alt, updatedAt: now });
    },

    async finishUpload({ id, width, height }) {
      const photo = tables.photos.get(id);
      if (photo.state === "uploading") {
        savePhoto({ ...photo, state: "uploaded", width, height });
      }
    },

    findPhoto: async (id) => tables.photos.get(id),

    async findAttachment(id) {
      const photo = tables.photos.get(id);
      if (photo?.state !== "attached") return undefined;
      const entry = tables.entries.get(photo.entryId);
      const { workspaceId } = tables.tickers.get(entry.tickerId);
      return { entryState: entry.state, workspaceId };
    },

    async expireUploads({ before, now }) {
      for (const photo of listPhotos()) {
        const isUnattached =
          photo.state === "uploading" || photo.state === "uploaded";
        if (isUnattached && photo.updatedAt <= before) {
          savePhoto({ ...photo, state: "removed", updatedAt: now });
        }
      }
    },

    listRemovedPhotos: async () =>
      listPhotos().filter(({ state }) => state === "removed"),

    deletePhoto: async (id) => tables.photos.delete(id),
  };
}

export function createMemoryMedia({ tables: { uploadFiles, photoFiles } }) {
  return {
    getUploadSize: async (id) => uploadFiles.get(id)?.length ?? 0,

    async writeUpload(id, offset, bytes) {
      if (offset > 0 && !uploadFiles.has(id)) return;
      const storedBytes = uploadFiles.get(id) ?? Buffer.alloc(0);
      const nextBytes = Buffer.alloc(
        Math.max(storedBytes.length, offset + bytes.length),
      );
      nextBytes.set(storedBytes);
      nextBytes.set(bytes, offset);
      uploadFiles.set(id, nextBytes);
    },

    readUpload: async (id) => uploadFiles.get(id),
    deleteUpload: async (id) => uploadFiles.delete(id),
    listUploadIds: async () => [...uploadFiles.keys()],
    writePhoto: async (id, bytes) => photoFiles.set(id, Buffer.from(bytes)),
    readPhoto: async (id) => photoFiles.get(id),
    deletePhoto: async (id) => photoFiles.delete(id),
  };
}
