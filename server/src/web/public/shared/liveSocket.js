// The server sends a heartbeat every 15 s.
const SILENCE_TIMEOUT_MS = 40_000;
const MIN_BACKOFF_MS = 3000;
const MAX_BACKOFF_MS = 30_000;

/**
 * Keeps a WebSocket open to `getPath()`. Each retry waits a random part of the
 * backoff, so that a crowd does not return to a restarted server at once.
 */
export function openLiveSocket({ getPath, onMessage, onConnectionChange }) {
  let socket;
  let timer;
  let backoffMs = MIN_BACKOFF_MS;

  function setTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function connect() {
    socket = new WebSocket(location.origin.replace(/^http/, "ws") + getPath());
    socket.onmessage = (event) => {
      backoffMs = MIN_BACKOFF_MS;
      setTimer(handleDisconnect, SILENCE_TIMEOUT_MS);
      onConnectionChange(true);
      onMessage(JSON.parse(event.data));
    };
    socket.onclose = handleDisconnect;
    setTimer(handleDisconnect, SILENCE_TIMEOUT_MS);
  }

  function reconnect() {
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    setTimer(connect, Math.random() * backoffMs);
    backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
  }

  function handleDisconnect() {
    onConnectionChange(false);
    reconnect();
  }

  addEventListener("online", () => {
    backoffMs = MIN_BACKOFF_MS;
    reconnect();
  });
  connect();
  return { reconnect };
}
