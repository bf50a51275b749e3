import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { DateTimeRow } from "@/components/ui/DateTimeRow";
import { ListRow } from "@/components/ui/ListRow";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { RowGroup } from "@/components/ui/RowGroup";
import type { ReportFilterState } from "@/hooks/reports/use-report-filter";
import { formatDay, formatDayRange } from "@/lib/format";
import { getPresetRange, RANGE_PRESETS } from "@/lib/reports/range";

type ReportFiltersProps = {
  state: ReportFilterState;
  today: string;
  /** A further row. */
  children?: ReactNode;
};

export function ReportFilters({ state, today, children }: ReportFiltersProps) {
  const { t, i18n } = useTranslation();
  const [isSheetVisible, setSheetVisible] = useState(false);
  const { filter, preset, setPeriod } = state;
  const range = { from: filter.from, to: filter.to };
  const isCustom = preset === "custom";
  const presetOptions = RANGE_PRESETS.map((value) => {
    const { from, to } = getPresetRange(value, today);
    const subtitle = formatDayRange(from, to, i18n.language);
    return { value, label: t(`reports.periods.${value}`), subtitle };
  });

  function renderDayRow(bound: "from" | "to") {
    return (
      <DateTimeRow
        mode="date"
        title={t(`reports.${bound}`)}
        value={range[bound]}
        valueLabel={formatDay(range[bound], i18n.language, "year")}
        onChange={(day) => setPeriod({ ...range, [bound]: day })}
      />
    );
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="calendar"
          title={t(`reports.periods.${preset}`)}
          subtitle={isCustom ? undefined : formatDayRange(range.from, range.to, i18n.language)}
          accessibilityHint={t("reports.period")}
          onPress={() => setSheetVisible(true)}
        />
        {isCustom && renderDayRow("from")}
        {isCustom && renderDayRow("to")}
        {children}
        {state.canChooseLocations && (
          <ListRow
            icon="grid"
            title={t("navigation.allLocations")}
            toggle={{ value: filter.allLocations, onChange: state.setAllLocations }}
          />
        )}
      </RowGroup>
      <OptionSheet
        visible={isSheetVisible}
        title={t("reports.period")}
        options={[...presetOptions, { value: "custom", label: t("reports.periods.custom") }]}
        value={preset}
        onSelect={(value) => setPeriod(value === "custom" ? range : value)}
        onClose={() => setSheetVisible(false)}
      />
    </>
  );
}
