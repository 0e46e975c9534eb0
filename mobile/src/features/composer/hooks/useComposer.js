import { useSession } from "@features/auth/hooks/useSession";
import { useServices } from "@shared/hooks/useServices";

export function useComposer(tickerId) {
  const userId = useSession((state) => state.user?.id);
  return useServices().composers.getComposer({ userId, tickerId });
}
