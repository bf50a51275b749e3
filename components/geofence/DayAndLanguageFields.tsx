import { useState } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TimezoneRow } from "@/components/auth/TimezoneRow";
import { ListRow } from "@/components/ui/ListRow";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { RowGroup } from "@/components/ui/RowGroup";
import { Text } from "@/components/ui/Text";
import { formatHour } from "@/lib/format";
import { BUILT_IN_LANGUAGES, findLanguageName } from "@/lib/i18n/languages";
import type { LocationFormValues } from "@/lib/location-form";

const HOUR_OPTIONS = Array.from({ length: 24 }, (_, hour) => ({
  value: String(hour),
  label: formatHour(hour),
}));
const LANGUAGE_OPTIONS = BUILT_IN_LANGUAGES.map(({ code, name }) => ({ value: code, label: name }));

export function DayAndLanguageFields({ control }: { control: Control<LocationFormValues> }) {
  const { t } = useTranslation();
  const dayStartHour = useController({ control, name: "dayStartHour" }).field;
  const timezone = useController({ control, name: "timezone" }).field;
  const language = useController({ control, name: "language" }).field;
  const [visibleSheet, setVisibleSheet] = useState<"dayStart" | "language" | null>(null);
  const closeSheet = () => setVisibleSheet(null);

  return (
    <>
      <RowGroup>
        <ListRow
          icon="message-circle"
          title={t("geofence.language")}
          value={findLanguageName(BUILT_IN_LANGUAGES, language.value)}
          onPress={() => setVisibleSheet("language")}
        />
        <TimezoneRow value={timezone.value} onChange={timezone.onChange} />
        <ListRow
          icon="sunrise"
          title={t("geofence.dayStart")}
          value={formatHour(dayStartHour.value)}
          onPress={() => setVisibleSheet("dayStart")}
        />
      </RowGroup>
      <Text variant="metadata" tone="secondary">
        {t("geofence.dayStartHint")}
      </Text>
      <OptionSheet
        visible={visibleSheet === "dayStart"}
        onClose={closeSheet}
        title={t("geofence.dayStart")}
        options={HOUR_OPTIONS}
        value={String(dayStartHour.value)}
        onSelect={(hour) => dayStartHour.onChange(Number(hour))}
      />
      <OptionSheet
        visible={visibleSheet === "language"}
        onClose={closeSheet}
        title={t("geofence.language")}
        options={LANGUAGE_OPTIONS}
        value={language.value}
        onSelect={language.onChange}
      />
    </>
  );
}
