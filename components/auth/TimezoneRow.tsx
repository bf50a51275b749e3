import { useTranslation } from "react-i18next";

import { OptionRow } from "@/components/ui/OptionRow";
import { useTimezones } from "@/hooks/auth/use-create-business";

type TimezoneRowProps = { value: string; onChange: (timezone: string) => void };

function getCityName(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf("/") + 1).replaceAll("_", " ");
}

export function TimezoneRow({ value, onChange }: TimezoneRowProps) {
  const { t } = useTranslation();
  const timezones = useTimezones();
  const otherTimezones = (timezones.data ?? []).filter((timezone) => timezone !== value);
  const options = [value, ...otherTimezones].map((timezone) => ({
    value: timezone,
    label: getCityName(timezone),
    subtitle: timezone,
  }));

  return (
    <OptionRow
      searchable
      icon="globe"
      title={t("auth.createBusiness.timezone")}
      options={options}
      value={value}
      onSelect={onChange}
    />
  );
}
