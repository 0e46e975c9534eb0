import { useKeepAwake } from "expo-keep-awake";
import { useOutbox } from "../hooks/useOutbox";

function WakeLock() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the screen on while the queue is sending or retrying, since a locked phone stops the sender. */
export default function SendingWakeLock() {
  const isSending = useOutbox(
    (state) =>
      state.isOnline &&
      (state.activeItemId !== null || state.nextAttemptAt !== null),
  );
  return isSending ? <WakeLock /> : null;
}
