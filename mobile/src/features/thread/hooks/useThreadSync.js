import { useEffect, useState } from "react";
import { useSession } from "@features/auth/hooks/useSession";
import { useOutbox } from "@features/outbox/hooks/useOutbox";
import { queryKeys } from "@shared/cache/queryKeys";
import { useIsForeground } from "@shared/hooks/useIsForeground";
import { useServices } from "@shared/hooks/useServices";
import { startThreadSync } from "../services/startThreadSync";

/** Syncs the thread while mounted. Returns "connecting", "live", "reconnecting" or "forbidden". */
export function useThreadSync({ id, workspaceId }) {
  const {
    api,
    createSocket,
    clock,
    queryClient,
    session,
    threadCache,
    tickerCache,
  } = useServices();
  const token = useSession((state) => state.token);
  const isOnline = useOutbox((state) => state.isOnline);
  const isForeground = useIsForeground();
  const [status, setStatus] = useState("connecting");

  // A change of isOnline restarts the sync, which drops a dead socket and ends a backoff delay.
  useEffect(() => {
    threadCache.restoreThread(id);
    if (!token || !isForeground) return undefined;
    return startThreadSync({
      api,
      createSocket,
      clock,
      threadCache,
      tickerCache,
      ticker: { id, workspaceId },
      token,
      onStatusChange: setStatus,
      onSessionExpired: session.expireToken,
    });
  }, [
    api,
    createSocket,
    clock,
    session,
    threadCache,
    tickerCache,
    id,
    workspaceId,
    token,
    isForeground,
    isOnline,
  ]);

  useEffect(() => {
    if (status === "forbidden")
      queryClient.invalidateQueries({ queryKey: queryKeys.account() });
  }, [queryClient, status]);

  return status;
}
