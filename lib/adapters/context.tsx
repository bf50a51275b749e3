import { createContext, use, type PropsWithChildren } from "react";

import type { Adapters } from "./types";

const AdaptersContext = createContext<Adapters | null>(null);

export function AdaptersProvider({
  adapters,
  children,
}: PropsWithChildren<{ adapters: Adapters }>) {
  return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
}

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error("useAdapters must be called inside AdaptersProvider");
  return adapters;
}
