import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { ErrorState } from "@/components/ui/ErrorState";
import { NoAccessState } from "@/components/ui/NoAccessState";
import { hasErrorCode, isAccessError } from "@/lib/api/errors";
import { describeError, getErrorText } from "@/lib/i18n";

type QueryState<Data> = Pick<UseQueryResult<Data>, "data" | "error" | "isFetching" | "isPaused"> & {
  refetch: () => unknown;
};

type QueryBoundaryProps<Data> = {
  query: QueryState<Data>;
  skeleton: ReactNode;
  /** For a section of a screen. */
  compact?: boolean;
  children: (data: Data) => ReactNode;
};

/** Renders a query's data, or the state that explains its absence. A failed refresh keeps the data. */
export function QueryBoundary<Data>({
  query,
  skeleton,
  compact,
  children,
}: QueryBoundaryProps<Data>) {
  const { data, error, isFetching, isPaused } = query;
  if (hasErrorCode(error, "forbidden")) return <NoAccessState />;
  if (isAccessError(error)) return <NoAccessState message={describeError(error)} />;
  if (data !== undefined) return children(data);
  if (!error && !isPaused) return skeleton;
  return (
    <ErrorState
      offline={isPaused}
      message={isPaused ? getErrorText("offline") : describeError(error)}
      onRetry={() => void query.refetch()}
      retrying={isFetching}
      compact={compact}
    />
  );
}
