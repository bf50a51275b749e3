import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeader } from "@/components/ui/SectionHeader";

const TOPICS = {
  tasks: [
    { key: "outcomes", icon: "check-circle" },
    { key: "signOffs", icon: "list" },
  ],
  compliance: [
    { key: "readings", icon: "thermometer" },
    { key: "checks", icon: "shield" },
    { key: "corrections", icon: "flag" },
  ],
} as const;

/** Says what an export holds, for the reports that have no figures on screen. */
export function ReportContents({ kind }: { kind: keyof typeof TOPICS }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t("reports.contents.title")} />
      <RowGroup>
        {TOPICS[kind].map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            iconTone="brand"
            title={t(`reports.contents.${key}.title`)}
            subtitle={t(`reports.contents.${key}.detail`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
