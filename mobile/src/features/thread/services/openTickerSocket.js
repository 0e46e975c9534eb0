import { HEARTBEAT_INTERVAL_MS } from "@scenewire/contract/socket";

export const SILENCE_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS + 10_000;

/**
 * Opens an authenticated socket until `signal` aborts. `onClose(code)` is called when it closes
 * or stays silent: pings never reach JavaScript, so silence is the only sign of a dead link.
 */
export function openTickerSocket({
  createSocket,
  clock,
  tickerId,
  token,
  signal,
  onMessage,
  onClose,
}) {
  const socket = createSocket(`/ws?ticker=${tickerId}`);
  let silenceTimerId;

  function restartSilenceTimer() {
    clock.clearTimeout(silenceTimerId);
    silenceTimerId = clock.setTimeout(() => onClose(null), SILENCE_TIMEOUT_MS);
  }

  socket.onopen = () => {
    // On Android close() does nothing while connecting, so an abandoned socket can still open.
    if (signal.aborted) socket.close();
    else socket.send(JSON.stringify({ type: "auth", token }));
  };
  socket.onmessage = (event) => {
    if (signal.aborted) return;
    restartSilenceTimer();
    onMessage(JSON.parse(event.data));
  };
  socket.onclose = (event) => {
    if (!signal.aborted) onClose(event.code);
  };
  // Every error is followed by a close event.
  socket.onerror = () => {};

  signal.addEventListener("abort", () => {
    clock.clearTimeout(silenceTimerId);
    socket.close();
  });
  restartSilenceTimer();
}
