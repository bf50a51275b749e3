import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { DateTimeRow } from "@/components/ui/DateTimeRow";
import { useMembership } from "@/hooks/session/use-membership";
import { isAfterMidnight } from "@/lib/business-day";

import { RowNotice } from "./RowNotice";

type DueTimeRowProps = {
  value: string;
  onChange: (time: string) => void;
  hasPassed: boolean;
  onStartTomorrow: () => void;
};

export function DueTimeRow({ hasPassed, onStartTomorrow, ...rowProps }: DueTimeRowProps) {
  const { t } = useTranslation();
  const { location } = useMembership();
  const time = rowProps.value;
  return (
    <>
      <DateTimeRow
        {...rowProps}
        mode="time"
        title={t("taskPlanning.editor.dueTime")}
        subtitle={
          isAfterMidnight(time, location.dayStartHour)
            ? t("taskPlanning.editor.afterMidnight")
            : undefined
        }
      />
      {hasPassed && (
        <RowNotice>
          <Banner
            icon="clock"
            message={t("taskPlanning.editor.dueTimePassed", { time })}
            action={{ label: t("taskPlanning.editor.startTomorrow"), onPress: onStartTomorrow }}
          />
        </RowNotice>
      )}
    </>
  );
}
