import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { getTickerListQuery } from "@shared/cache/tickerListQuery";
import { useServices } from "@shared/hooks/useServices";

/** Returns the newest cached version of `openedTicker`. */
export function useTicker(openedTicker) {
  const { data: list } = useQuery({
    ...getTickerListQuery(useServices(), openedTicker.workspaceId),
    enabled: false,
  });
  return useMemo(
    () =>
      list?.tickers.find(({ id }) => id === openedTicker.id) ?? openedTicker,
    [list, openedTicker],
  );
}
