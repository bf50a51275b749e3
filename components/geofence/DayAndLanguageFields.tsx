import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TimezoneRow } from "@/components/auth/TimezoneRow";
import { OptionRow } from "@/components/ui/OptionRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Text } from "@/components/ui/Text";
import { formatHour } from "@/lib/format";
import { BUILT_IN_LANGUAGES, findLanguageName } from "@/lib/i18n/languages";
import type { LocationFormValues } from "@/lib/location-form";

const HOUR_OPTIONS = Array.from({ length: 24 }, (_, hour) => ({
  value: hour,
  label: formatHour(hour),
}));
const LANGUAGE_OPTIONS = BUILT_IN_LANGUAGES.map(({ code, name }) => ({ value: code, label: name }));

export function DayAndLanguageFields({ control }: { control: Control<LocationFormValues> }) {
  const { t } = useTranslation();
  const dayStartHour = useController({ control, name: "dayStartHour" }).field;
  const timezone = useController({ control, name: "timezone" }).field;
  const language = useController({ control, name: "language" }).field;

  return (
    <>
      <RowGroup>
        <OptionRow
          icon="message-circle"
          title={t("geofence.language")}
          options={LANGUAGE_OPTIONS}
          value={language.value}
          valueLabel={findLanguageName(BUILT_IN_LANGUAGES, language.value)}
          onSelect={language.onChange}
        />
        <TimezoneRow value={timezone.value} onChange={timezone.onChange} />
        <OptionRow
          icon="sunrise"
          title={t("geofence.dayStart")}
          options={HOUR_OPTIONS}
          value={dayStartHour.value}
          onSelect={dayStartHour.onChange}
        />
      </RowGroup>
      <Text variant="metadata" tone="secondary">
        {t("geofence.dayStartHint")}
      </Text>
    </>
  );
}
