import { useQuery } from "@tanstack/react-query";

import { useApi } from "@/hooks/session/use-session";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import type { Schemas } from "@/lib/api/types";
import { getReportQuery, type ReportFilter } from "@/lib/reports/export-request";

export type HoursReport = Schemas["HoursReportResponse"];

export function useHoursReport(filter: ReportFilter, enabled = true) {
  const api = useApi();
  const query = getReportQuery(filter);
  const result = useQuery({
    queryKey: ["reports", filter.locationId, "hours", query],
    // The same path also serves files, which widens the generated type.
    queryFn: () => api.get("/reports/hours", { params: { query } }) as Promise<HoursReport>,
    staleTime: 0,
    enabled,
  });
  useRefetchOnFocus(result);
  return result;
}
