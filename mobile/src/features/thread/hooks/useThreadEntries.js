import { skipToken, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useSession } from "@features/auth/hooks/useSession";
import { useOutbox } from "@features/outbox/hooks/useOutbox";
import { overlayOutbox } from "@features/outbox/utils/overlayOutbox";
import { queryKeys } from "@shared/cache/queryKeys";
import {
  EMPTY_THREAD,
  isUnpublished,
  selectPublished,
} from "@shared/cache/threadState";

/** Returns the server's entries of `tickerId` with the outbox laid over them. */
export function useThreadEntries(tickerId) {
  const { data: thread = EMPTY_THREAD } = useQuery({
    queryKey: queryKeys.thread(tickerId),
    queryFn: skipToken,
  });
  const queuedItems = useOutbox((state) => state.items);
  const user = useSession((state) => state.user);

  const serverEntries = useMemo(
    () => [
      ...selectPublished(thread.entries, thread.windowStart),
      ...thread.entries.filter((entry) => entry.state !== "published"),
    ],
    [thread.entries, thread.windowStart],
  );
  const groups = useMemo(() => {
    const items = queuedItems.filter((item) => item.tickerId === tickerId);
    const entries = overlayOutbox({ entries: serverEntries, items, user });
    return {
      entries,
      publishedEntries: entries.filter((entry) => !isUnpublished(entry)),
      unpublishedEntries: entries.filter(isUnpublished),
    };
  }, [serverEntries, queuedItems, tickerId, user]);

  return {
    ...groups,
    isLoaded: thread.cursor !== null,
    windowStart: thread.windowStart,
  };
}
