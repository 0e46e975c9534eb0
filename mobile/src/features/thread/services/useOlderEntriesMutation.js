import { useMutation } from "@tanstack/react-query";
import { applyHistoryPage } from "@shared/cache/threadState";
import { useServices } from "@shared/hooks/useServices";
import { fetchEntryPage } from "./entriesApi";

/** `mutate(windowStart)` extends the cached thread by the page before `windowStart`. */
export function useOlderEntriesMutation(ticker) {
  const { api, threadCache } = useServices();

  return useMutation({
    async mutationFn(before) {
      const page = await fetchEntryPage(api, { ticker, params: { before } });
      threadCache.updateThread(ticker.id, (thread) =>
        thread.windowStart === before ? applyHistoryPage(thread, page) : thread,
      );
    },
  });
}
