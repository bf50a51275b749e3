import type { StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { HistoryList } from "@/components/food-safety/HistoryList";
import { ReadingCard } from "@/components/food-safety/ReadingCard";
import { TemperatureChart } from "@/components/food-safety/TemperatureChart";
import { DetailHeader } from "@/components/navigation/DetailHeader";
import { QueryBoundary } from "@/components/query/QueryBoundary";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ReasonSheet } from "@/components/ui/ReasonSheet";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useToast } from "@/components/ui/ToastProvider";
import { useLogSheet } from "@/hooks/food-safety/use-log-sheet";
import {
  useMarkMistake,
  useReadings,
  useTemperatureHistory,
  useTemperatureUnits,
} from "@/hooks/food-safety/use-temperatures";
import { useMarkRecordRead } from "@/hooks/notifications/use-mark-record-read";
import { useMembership } from "@/hooks/session/use-membership";
import { useBusinessDay } from "@/hooks/use-now";
import type { Reading } from "@/lib/food-safety/readings";
import { formatDateTime } from "@/lib/format";
import { formatCelsius, formatLimits } from "@/lib/temperature";

export function TemperatureUnitScreen({ route }: StaticScreenProps<{ equipmentId: string }>) {
  const { equipmentId } = route.params;
  const { t, i18n } = useTranslation();
  const toast = useToast();
  const { location, isManager } = useMembership();
  const today = useBusinessDay();
  // Undefined for a deactivated unit, whose history stays readable.
  const unit = useTemperatureUnits().data?.find(({ id }) => id === equipmentId);
  const query = useTemperatureHistory(equipmentId);
  useMarkRecordRead(equipmentId);
  // Offline, a history that was never opened starts from the readings on the unit's card.
  const logs = query.data ?? (query.isPaused ? unit?.recentLogs : undefined);
  const readings = useReadings(equipmentId, logs ?? []);
  const limits = unit ?? readings[0];
  const { openLogSheet, logSheet } = useLogSheet();
  const markMistake = useMarkMistake();
  const [mistakenReading, setMistakenReading] = useState<Reading>();

  return (
    <Screen
      padded={false}
      header={
        <DetailHeader
          title={unit?.name ?? t("foodSafety.sections.temperatures")}
          subtitle={
            limits && t("foodSafety.allowed", { limits: formatLimits(limits, i18n.language) })
          }
        />
      }
      footer={
        unit && (
          <Button icon="plus" label={t("foodSafety.log.open")} onPress={() => openLogSheet(unit)} />
        )
      }
    >
      <QueryBoundary query={{ ...query, data: logs }} skeleton={<Skeleton shape="detail" padded />}>
        {() => (
          <HistoryList
            items={readings}
            query={query}
            today={today}
            getKey={({ id }) => id}
            header={limits && <TemperatureChart readings={readings} limits={limits} />}
            renderItem={(reading) => (
              <ReadingCard
                reading={reading}
                limits={limits ?? reading}
                timeZone={location.timezone}
                onMarkMistake={isManager ? () => setMistakenReading(reading) : undefined}
              />
            )}
            empty={
              <EmptyState
                icon="thermometer"
                title={t("foodSafety.noReadings")}
                message={t("foodSafety.noReadingsMessage")}
              />
            }
          />
        )}
      </QueryBoundary>
      {logSheet}
      <ReasonSheet
        visible={mistakenReading !== undefined}
        title={t("foodSafety.mistake.title")}
        message={
          mistakenReading &&
          t("foodSafety.mistake.message", {
            value: formatCelsius(mistakenReading.valueC, i18n.language),
            time: formatDateTime(mistakenReading.loggedAt, location.timezone, i18n.language),
          })
        }
        placeholder={t("foodSafety.mistake.placeholder")}
        confirmLabel={t("foodSafety.mistake.confirm")}
        onConfirm={(reason) =>
          mistakenReading && markMistake.mutateAsync({ logId: mistakenReading.id, reason })
        }
        onDone={() => toast.success(t("foodSafety.mistake.done"))}
        onClose={() => setMistakenReading(undefined)}
      />
    </Screen>
  );
}
