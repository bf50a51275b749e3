import { useTranslation } from "react-i18next";

import { OptionRow } from "@/components/ui/OptionRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useWritingLanguages } from "@/hooks/handbook/use-procedures";

type LanguageRowProps = { value: string; onChange: (language: string) => void };

export function LanguageRow({ value, onChange }: LanguageRowProps) {
  const { t } = useTranslation();
  const { languages, getLanguageName } = useWritingLanguages();
  return (
    <RowGroup>
      <OptionRow
        icon="globe"
        title={t("handbook.language")}
        options={languages.map(({ code, name }) => ({ value: code, label: name }))}
        value={value}
        valueLabel={getLanguageName(value)}
        onSelect={onChange}
      />
    </RowGroup>
  );
}
