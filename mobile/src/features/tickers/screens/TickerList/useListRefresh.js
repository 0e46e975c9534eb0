import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";

/** Refreshes the account and every ticker list on return to the screen, and on request. */
export function useListRefresh() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffect(
    () =>
      navigation.addListener("focus", () =>
        queryClient.refetchQueries(
          { type: "active" },
          { cancelRefetch: false },
        ),
      ),
    [navigation, queryClient],
  );

  async function refresh() {
    setIsRefreshing(true);
    await queryClient.refetchQueries({ type: "active" });
    setIsRefreshing(false);
  }

  return { isRefreshing, refresh };
}
