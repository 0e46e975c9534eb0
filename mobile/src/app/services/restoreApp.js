import { loadFonts } from "@shared/theme/fonts";
import { readOpenTicker } from "../navigation/openTicker";
import { sweepPhotoFiles } from "./sweepPhotoFiles";

async function restoreAccount({
  session,
  diskCache,
  threadCache,
  tickerCache,
}) {
  await session.load();
  const { user, memberships } = session.store.getState();
  if (!user) return null;

  await Promise.all(
    memberships.map(({ workspaceId }) => tickerCache.restoreList(workspaceId)),
  );
  const openTicker = await readOpenTicker(diskCache);
  if (openTicker) await threadCache.restoreThread(openTicker.id);
  return openTicker;
}

/** Loads what the first screen needs, without the network. Resolves to `{ openTicker }`. */
export async function restoreApp(services) {
  const [openTicker] = await Promise.all([
    restoreAccount(services).catch(services.reportError),
    loadFonts().catch(services.reportError),
    services.outbox.load(),
  ]);
  sweepPhotoFiles(services).catch(services.reportError);
  return { openTicker };
}
