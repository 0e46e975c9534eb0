import { useQueries } from "@tanstack/react-query";
import { useCallback } from "react";
import { useHasToken, useSession } from "@features/auth/hooks/useSession";
import { getTickerListQuery } from "@shared/cache/tickerListQuery";
import { useServices } from "@shared/hooks/useServices";

/**
 * Returns each membership with its `tickers` (null until loaded), `fetchedAt` and `error`.
 * Every workspace is loaded, so that switching and searching work offline.
 */
export function useWorkspacesQuery() {
  const services = useServices();
  const memberships = useSession((state) => state.memberships);
  const hasToken = useHasToken();

  const combine = useCallback(
    (results) =>
      results.map(({ data, error }, index) => ({
        ...memberships[index],
        tickers: data?.tickers ?? null,
        fetchedAt: data?.fetchedAt ?? null,
        error,
      })),
    [memberships],
  );

  return useQueries({
    queries: memberships.map(({ workspaceId }) => ({
      ...getTickerListQuery(services, workspaceId),
      enabled: hasToken,
    })),
    combine,
  });
}
