import { createStore, del, entries, get, keys, set } from "idb-keyval";

function createObjectUrl(bytes) {
  return URL.createObjectURL(new Blob([bytes], { type: "image/jpeg" }));
}

/** Stands in for the phone's photo directory, with IndexedDB. */
export async function openBrowserPhotoFiles() {
  const store = createStore("scenewire-photos", "files");
  const storedFiles = await entries(store);
  const uris = new Map(
    storedFiles.map(([fileName, bytes]) => [fileName, createObjectUrl(bytes)]),
  );

  return {
    async write(fileName, bytes) {
      await set(fileName, bytes, store);
      uris.set(fileName, createObjectUrl(bytes));
    },
    read: async (fileName) => (await get(fileName, store)) ?? null,
    remove: (fileName) => del(fileName, store),
    list: () => keys(store),
    getUri: (fileName) => uris.get(fileName),
    async readTemporary(uri) {
      const response = await fetch(uri);
      return new Uint8Array(await response.arrayBuffer());
    },
    removeTemporary: async (uri) => URL.revokeObjectURL(uri),
  };
}
