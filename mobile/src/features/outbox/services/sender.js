import { isPermanentError } from "../utils/outboxErrors.js";
import { planRequest } from "../utils/planRequest.js";
import { findNextItem } from "../utils/sendOrder.js";
import { createRetryTimer } from "./retryTimer.js";

/** Sends the queue one request at a time while in the foreground, online and signed in. */
export function createSender({
  store,
  queue,
  holds,
  api,
  transport,
  outcomes,
  clock,
  onSessionExpired,
}) {
  const retryTimer = createRetryTimer({ store, clock, onElapsed: sendNext });
  let token = null;
  let isForeground = true;
  let isReportedOnline = true;
  let isStopped = false;
  // The AbortController of the request in flight, or null.
  let activeRequest = null;

  function planNextRequest() {
    const canSend = token && isForeground && !isStopped;
    if (!canSend || retryTimer.isRunning()) return null;

    const item = findNextItem(store.getState());
    if (!item || holds.isLocked(item.entryId)) return null;
    const entryItems = queue.listEntryItems(item.entryId);
    return { ...planRequest(entryItems), newestSeq: entryItems.at(-1).seq };
  }

  function setActiveItemId(activeItemId) {
    if (store.getState().activeItemId !== activeItemId) {
      store.setState({ activeItemId });
    }
  }

  /** Starts the next request, if one is due. Safe to call at any time. */
  function sendNext() {
    if (activeRequest) return;
    // A new entry must not inherit the backoff delay of a discarded item.
    if (store.getState().items.length === 0) retryTimer.resetBackoff();

    const plan = planNextRequest();
    if (plan && store.getState().isOnline) {
      runRequest({
        send: (context) => transport.sendNextRequest(plan, context),
        onSuccess: (result) => handleResult(plan, result),
        onError: (error) => handleError(plan, error),
      });
      setActiveItemId(plan.item.localId);
      return;
    }

    if (plan) {
      runRequest({
        send: api.checkHealth,
        onSuccess: () => store.setState({ isOnline: true }),
        onError: retryTimer.scheduleHealthCheck,
      });
    }
    transport.resetUpload();
    setActiveItemId(null);
  }

  async function runRequest({ send, onSuccess, onError }) {
    activeRequest = new AbortController();
    const { signal } = activeRequest;
    const [outcome] = await Promise.allSettled([send({ token, signal })]);
    try {
      // An aborted request has an unknown outcome, and is repeated under the same key.
      if (signal.aborted) transport.resetUpload();
      else if (outcome.status === "fulfilled") onSuccess(outcome.value);
      else onError(outcome.reason);
    } finally {
      activeRequest = null;
      // No await precedes this call, so the next request leaves before React renders.
      sendNext();
    }
  }

  function handleResult(
    plan,
    { entry, uploadedPhoto, sentBytes, hasAdvanced },
  ) {
    // Every attempt at a photo starts with an offset request, which is not progress.
    if (entry || hasAdvanced) retryTimer.resetBackoff();
    if (entry) outcomes.recordSuccess(plan, entry, uploadedPhoto);
    else outcomes.recordProgress(plan, sentBytes);
  }

  function handleError(plan, error) {
    transport.resetUpload();
    if (error.status === 401) {
      outcomes.recordTransientError(plan, error.code);
      expireSession();
    } else if (isPermanentError(error)) {
      retryTimer.resetBackoff();
      outcomes.recordPermanentError(plan, error.code);
    } else {
      retryTimer.scheduleRetry();
      outcomes.recordTransientError(plan, error.code);
      // Without a response from the API, NetInfo's report applies again.
      if (!error.status) store.setState({ isOnline: isReportedOnline });
    }
  }

  function expireSession() {
    const expiredToken = token;
    token = null;
    store.setState({ isSessionExpired: true });
    onSessionExpired(expiredToken);
  }

  function retryNow() {
    // A health check that hangs must not delay the retry.
    if (store.getState().activeItemId === null) activeRequest?.abort();
    retryTimer.resetBackoff();
    sendNext();
  }

  function setSession(session) {
    const userId = session?.userId ?? null;
    const nextToken = session?.token ?? null;
    const isSameUser = userId === queue.getUserId();
    if (isSameUser && nextToken === token) return;

    activeRequest?.abort();
    token = nextToken;
    if (!isSameUser) {
      queue.setUserId(userId);
      store.setState({ lastError: null, lastSentAt: null });
    }
    store.setState({ isSessionExpired: userId !== null && token === null });
    retryNow();
  }

  function setOnline(isConnected) {
    // NetInfo reports null while the state is unknown.
    const isOnline = isConnected !== false;
    if (isOnline === isReportedOnline) return;

    isReportedOnline = isOnline;
    if (!isOnline) activeRequest?.abort();
    store.setState({ isOnline });
    retryNow();
  }

  function setForeground(isNowForeground) {
    if (isNowForeground === isForeground) return;
    isForeground = isNowForeground;
    if (isForeground) retryNow();
  }

  function stop() {
    isStopped = true;
    activeRequest?.abort();
    retryTimer.resetBackoff();
  }

  return { sendNext, retryNow, setSession, setOnline, setForeground, stop };
}
