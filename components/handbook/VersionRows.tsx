import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/Badge";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useWritingLanguages } from "@/hooks/handbook/use-procedures";
import type { Procedure } from "@/lib/handbook/procedures";

const BADGES = {
  current: { tone: "success", icon: "check" },
  outOfDate: { tone: "warning", icon: "refresh-cw" },
  missing: { tone: "neutral", icon: "plus" },
} as const;

type VersionRowsProps = { procedure: Procedure; onOpen: (language: string) => void };

/** The manager's list of a procedure's other languages, written or not. */
export function VersionRows({ procedure, onOpen }: VersionRowsProps) {
  const { t } = useTranslation();
  const { languages } = useWritingLanguages();
  const texts = [procedure, ...procedure.versions];
  const rows = [
    ...procedure.versions.map(({ language: code, languageName: name, outOfDate }) => ({
      code,
      name,
      state: outOfDate ? ("outOfDate" as const) : ("current" as const),
    })),
    ...languages
      .filter(({ code }) => texts.every(({ language }) => language !== code))
      .map((language) => ({ ...language, state: "missing" as const })),
  ];

  return (
    <>
      <SectionHeader title={t("handbook.versions.title")} />
      <RowGroup>
        {rows.map(({ code, name, state }) => (
          <ListRow
            key={code}
            icon="globe"
            title={name}
            subtitle={state === "outOfDate" ? t("handbook.versions.hiddenFromStaff") : undefined}
            trailing={<Badge {...BADGES[state]} label={t(`handbook.versions.${state}`)} />}
            onPress={() => onOpen(code)}
          />
        ))}
      </RowGroup>
    </>
  );
}
