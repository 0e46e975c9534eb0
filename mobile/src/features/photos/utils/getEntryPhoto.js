/** Returns the photo that `entry` shows, with `fileName` if it is local or `imagePath` if not; or null. */
export function getEntryPhoto(entry) {
  if (entry.pending?.photo) return entry.pending.photo;
  if (!entry.imagePath) return null;
  return {
    imagePath: entry.imagePath,
    width: entry.imageWidth,
    height: entry.imageHeight,
  };
}
