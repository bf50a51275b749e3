import type { StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { VersionEditor } from "@/components/handbook/VersionEditor";
import { QueryScreen } from "@/components/query/QueryScreen";
import { useProcedure } from "@/hooks/handbook/use-procedures";

type Props = StaticScreenProps<{ procedureId: string; language: string }>;

export function ProcedureVersionEditorScreen({ route }: Props) {
  const { procedureId, language } = route.params;
  const { t } = useTranslation();
  return (
    <QueryScreen title={t("handbook.editor.editTitle")} query={useProcedure(procedureId)}>
      {(procedure) => (
        <VersionEditor
          key={`${procedureId}.${language}`}
          procedure={procedure}
          language={language}
        />
      )}
    </QueryScreen>
  );
}
