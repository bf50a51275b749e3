import { useState } from "react";

/**
 * Returns the `refreshing` and `onRefresh` props of a list. Unlike a query's `isRefetching`,
 * `refreshing` stays false during background refetches.
 */
export function usePullToRefresh(refresh: (() => unknown) | undefined) {
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    try {
      await refresh?.();
    } finally {
      setRefreshing(false);
    }
  }

  return { refreshing, onRefresh };
}
