import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";

import { QueryBoundary } from "./QueryBoundary";

type QueryScreenProps<Data> = {
  /** Shown until the data has loaded. */
  title: string;
  query: UseQueryResult<Data>;
  /** Renders the whole screen. */
  children: (data: Data) => ReactNode;
};

/** Loads the record of an editor. Once loaded, no failed refresh unmounts the form. */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen header={<DetailHeader title={title} />}>
      <QueryBoundary query={query} skeleton={<Skeleton shape="detail" />}>
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}
