async function sendEntry({ phone, ticker, expectedEntries }, body, jpeg) {
  const photo = jpeg ? await phone.preparePhoto(jpeg) : null;
  const { id } = await phone.sendEntry(ticker, body, { photo });
  expectedEntries.push({
    id,
    ticker,
    body,
    photoSha256: photo?.sha256 ?? null,
  });
}

async function changeEntries({ phone, expectedEntries }, jpeg) {
  const deletedEntry = expectedEntries.pop();
  const [textEntry, photoEntry] = expectedEntries.slice(-2);

  await phone.removePhoto(photoEntry);
  photoEntry.photoSha256 = null;

  await phone.deleteEntry(deletedEntry);

  const photo = await phone.preparePhoto(jpeg);
  textEntry.body += ", corrected";
  textEntry.photoSha256 = photo.sha256;
  await phone.editEntry(textEntry, textEntry.body, { photo });
}

/** Queues changes to the three entries of the editor's previous batch, then three new ones. */
export async function enqueueBatch(editor, jpeg) {
  const label = `Entry after ${editor.expectedEntries.length}`;
  if (editor.expectedEntries.length > 0) await changeEntries(editor, jpeg);
  await sendEntry(editor, `${label}: text`);
  await sendEntry(editor, `${label}: photo`, jpeg);
  await sendEntry(editor, `${label}: mistake`);
}
