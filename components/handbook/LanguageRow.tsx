import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { RowGroup } from "@/components/ui/RowGroup";
import { useWritingLanguages } from "@/hooks/handbook/use-procedures";

type LanguageRowProps = { value: string; onChange: (language: string) => void };

export function LanguageRow({ value, onChange }: LanguageRowProps) {
  const { t } = useTranslation();
  const { languages, getLanguageName } = useWritingLanguages();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="globe"
          title={t("handbook.language")}
          value={getLanguageName(value)}
          onPress={() => setIsChoosing(true)}
        />
      </RowGroup>
      <OptionSheet
        visible={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t("handbook.language")}
        options={languages.map(({ code, name }) => ({ value: code, label: name }))}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
