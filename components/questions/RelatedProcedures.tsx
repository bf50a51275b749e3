import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeader } from "@/components/ui/SectionHeader";
import type { Question } from "@/lib/questions/types";

type RelatedProceduresProps = {
  procedures: Question["relatedProcedures"];
  onOpen: (procedureId: string) => void;
};

export function RelatedProcedures({ procedures, onOpen }: RelatedProceduresProps) {
  const { t } = useTranslation();
  if (procedures.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("questions.escalated.related")} />
      <RowGroup>
        {procedures.map(({ id, title }) => (
          <ListRow
            key={id}
            icon="book-open"
            iconTone="accent"
            title={title}
            onPress={() => onOpen(id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
