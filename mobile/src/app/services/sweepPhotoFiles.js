/** Removes the photo files that neither a composer nor the outbox refers to. */
export async function sweepPhotoFiles({ photoFiles, composers, outbox }) {
  // A photo passes from the directory to a composer to the outbox. Reading them in the
  // same order cannot miss one that moves meanwhile.
  const fileNames = await photoFiles.list();
  const referencedNames = new Set([
    ...(await composers.getPhotoFileNames()),
    ...(await outbox.getPhotoFileNames()),
  ]);
  const orphanNames = fileNames.filter(
    (fileName) => !referencedNames.has(fileName),
  );
  await Promise.all(orphanNames.map((fileName) => photoFiles.remove(fileName)));
}
