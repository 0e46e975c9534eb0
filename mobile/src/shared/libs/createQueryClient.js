import { QueryClient } from "@tanstack/react-query";

const STALE_TIME_MS = 30_000;
const ERROR_POLL_INTERVAL_MS = 10_000;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // NetInfo can be wrong, so no request waits for it.
      queries: {
        networkMode: "always",
        gcTime: Infinity,
        staleTime: STALE_TIME_MS,
        retry: false,
        refetchInterval: (query) =>
          query.state.error ? ERROR_POLL_INTERVAL_MS : false,
        refetchOnReconnect: "always",
        refetchOnWindowFocus: "always",
        // The caches keep unchanged records by revision, which is cheaper than a deep comparison.
        structuralSharing: false,
      },
      // A mutation's variables hold the password, so it is not retained.
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}
