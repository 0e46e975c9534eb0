import { useQuery } from "@tanstack/react-query";
import { queryKeys } from "@shared/cache/queryKeys";
import { useServices } from "@shared/hooks/useServices";
import { useHasToken } from "../hooks/useSession";

/** Keeps the session's user and memberships fresh. */
export function useAccountQuery() {
  const { session } = useServices();
  return useQuery({
    queryKey: queryKeys.account(),
    queryFn: session.syncAccount,
    enabled: useHasToken(),
  });
}
