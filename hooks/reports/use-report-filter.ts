import { useState } from "react";

import { useMembership } from "@/hooks/session/use-membership";
import { useProfile } from "@/hooks/session/use-profile";
import { useBusinessDay } from "@/hooks/use-now";
import type { ReportFilter, ReportKind, ReportMember } from "@/lib/reports/export-request";
import { type DayRange, getPresetRange, type RangePreset } from "@/lib/reports/range";

export type ReportFilterState = ReturnType<typeof useReportFilter>;

export function useReportFilter(kind: ReportKind) {
  const { locationId, location, business, businessId, isOwner } = useMembership();
  const { memberships } = useProfile();
  const today = useBusinessDay();
  const [period, setPeriod] = useState<RangePreset | DayRange>(
    kind === "hours" ? "thisWeek" : "thisMonth",
  );
  const [allLocations, setAllLocations] = useState(false);
  const [member, setMember] = useState<ReportMember>();
  const isPreset = typeof period === "string";
  const locationCount = memberships.filter((other) => other.businessId === businessId).length;

  const filter: ReportFilter = {
    ...(isPreset ? getPresetRange(period, today) : period),
    locationId,
    allLocations,
    scopeName: allLocations ? business.name : location.name,
    member: kind === "hours" ? member : undefined,
  };

  return {
    filter,
    preset: isPreset ? period : ("custom" as const),
    canChooseLocations: isOwner && locationCount > 1,
    setPeriod,
    setMember,
    setAllLocations(value: boolean) {
      setAllLocations(value);
      // The member may belong to another location.
      if (!value) setMember(undefined);
    },
  };
}
