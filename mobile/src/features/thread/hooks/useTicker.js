import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useHasToken } from "@features/auth/hooks/useSession";
import { getTickerListQuery } from "@shared/cache/tickerListQuery";
import { useServices } from "@shared/hooks/useServices";

/** Returns the newest cached version of `openedTicker`. */
export function useTicker(openedTicker) {
  const hasToken = useHasToken();
  const { data: list } = useQuery({
    ...getTickerListQuery(useServices(), openedTicker.workspaceId),
    // Live changes are merged into the list, so it must exist. The list screen keeps it fresh.
    enabled: (query) => hasToken && !query.state.data,
  });
  return useMemo(
    () =>
      list?.tickers.find(({ id }) => id === openedTicker.id) ?? openedTicker,
    [list, openedTicker],
  );
}
