import AsyncStorage from "@react-native-async-storage/async-storage";
import { resolveLocale } from "@scenewire/contract/locales";
import { create as createAxios } from "axios";
import { Image } from "expo-image";
import { getLocales } from "expo-localization";
import { createSession } from "@features/auth/store/createSession";
import { createComposerRegistry } from "@features/composer/store/createComposerRegistry";
import { createOutbox } from "@features/outbox/services/createOutbox";
import { createSentPhotoCache } from "@features/photos/store/createSentPhotoCache";
import { createDiskCache } from "@shared/cache/createDiskCache";
import { createPriorityStorage } from "@shared/cache/createPriorityStorage";
import { createThreadCache } from "@shared/cache/createThreadCache";
import { createTickerCache } from "@shared/cache/createTickerCache";
import { queryKeys } from "@shared/cache/queryKeys";
import { createI18n } from "@shared/i18n/createI18n";
import { createApiClient } from "@shared/libs/createApiClient";
import { createBatchedStore } from "@shared/libs/createBatchedStore";
import { createId } from "@shared/libs/createId";
import { createQueryClient } from "@shared/libs/createQueryClient";
import { systemClock as clock } from "@shared/libs/systemClock";
import { createOutboxFeedback } from "./createOutboxFeedback";
import { sweepPhotoFiles } from "./sweepPhotoFiles";

function selectLocale({ user, pendingLocale }) {
  return resolveLocale(
    user
      ? [pendingLocale ?? user.locale]
      : getLocales().map(({ languageTag }) => languageTag),
  );
}

/** Builds each of the app's long-lived objects once, and wires them together. */
export function createServices({
  apiUrl,
  tokenStore,
  photoFiles,
  crashReporter,
}) {
  const reportError = crashReporter.report;
  // The API uses no cookies, and looking for an XSRF cookie would delay each request.
  const http = createAxios({ baseURL: apiUrl, withXSRFToken: false });
  const createSocket = (path) =>
    new WebSocket(apiUrl.replace(/^http/, "ws") + path);
  const api = createApiClient({
    http,
    clock,
    getToken: () => session.store.getState().token,
    onSessionExpired: (token) => session.expireToken(token),
  });

  const queryClient = createQueryClient();
  const diskCache = createDiskCache({ storage: AsyncStorage });
  const threadCache = createThreadCache({ queryClient, diskCache, clock });
  const tickerCache = createTickerCache({ queryClient, diskCache, clock });
  const storage = createPriorityStorage({ storage: AsyncStorage, diskCache });

  const session = createSession({
    api,
    storage,
    tokenStore,
    clearAccountCaches,
    reportError,
  });
  const i18n = createI18n(selectLocale(session.store.getState()));
  const feedback = createOutboxFeedback({ t: i18n.t });
  const sentPhotoCache = createSentPhotoCache({ photoFiles });
  const outbox = createOutbox({
    storage,
    photoFiles: { ...photoFiles, remove: sentPhotoCache.removeFile },
    http,
    clock,
    createId,
    onEntryConfirmed(entry, item, uploadedPhoto) {
      if (uploadedPhoto) sentPhotoCache.addPhoto(uploadedPhoto);
      threadCache.mergeEntry(item.tickerId, entry);
      feedback.signalConfirmation(entry, item);
    },
    onItemFailed(item) {
      feedback.signalFailure(item);
      // A refusal usually means that the ticker or the membership has changed.
      queryClient.invalidateQueries({
        queryKey: queryKeys.tickers(item.workspaceId),
      });
      queryClient.invalidateQueries({ queryKey: queryKeys.account() });
    },
    onSessionExpired: session.expireToken,
  });
  // Screens read this mirror, so that the next request leaves before any selector runs.
  const outboxViewStore = createBatchedStore(outbox.store);
  const composers = createComposerRegistry({
    storage,
    outbox,
    createId,
    reportError,
  });

  session.store.subscribe((state) => {
    outbox.setSession(
      state.user && { userId: state.user.id, token: state.token },
    );
    const locale = selectLocale(state);
    if (locale !== i18n.language) i18n.changeLanguage(locale);
  });

  async function clearAccountCaches() {
    threadCache.reset();
    queryClient.removeQueries();
    await Promise.all([
      diskCache.clear(),
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
    ]);
  }

  async function signOut({ shouldEraseUnsent }) {
    const userId = session.store.getState().user.id;
    // Signing out first stops the sender, so nothing leaves while it is being erased.
    await session.signOut();
    if (!shouldEraseUnsent) return;
    await outbox.eraseUserItems(userId);
    await composers.eraseUserComposers(userId);
    await sweepPhotoFiles({ photoFiles, composers, outbox });
  }

  return {
    api,
    apiUrl,
    clock,
    composers,
    createSocket,
    diskCache,
    i18n,
    outbox,
    outboxViewStore,
    photoFiles,
    queryClient,
    reportError,
    sentPhotoCache,
    session,
    signOut,
    threadCache,
    tickerCache,
  };
}
