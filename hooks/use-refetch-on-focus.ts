import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

/** Tabs and covered screens stay mounted, so their queries need this to refresh on return. */
export function useRefetchOnFocus(query: { isStale: boolean; refetch: () => unknown }): void {
  const navigation = useNavigation();
  const refetchIfStale = useEffectEvent(() => query.isStale && query.refetch());
  useEffect(() => navigation.addListener("focus", () => refetchIfStale()), [navigation]);
}
