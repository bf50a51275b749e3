import type { StaticScreenProps } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { ImportProgress } from "@/components/handbook/ImportProgress";
import { DetailHeader } from "@/components/navigation/DetailHeader";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useDocumentPicker } from "@/hooks/handbook/use-document-picker";
import { useProcedureImport } from "@/hooks/handbook/use-procedure-import";
import type { PickedDocument } from "@/lib/adapters/types";
import { hasErrorCode, isTransientError } from "@/lib/api/errors";
import { describeError } from "@/lib/i18n";

type Props = StaticScreenProps<{ file: PickedDocument; language: string }>;

export function DocumentImportScreen({ route }: Props) {
  const { language } = route.params;
  const { t } = useTranslation();
  const [file, setFile] = useState(route.params.file);
  const pickDocument = useDocumentPicker(setFile);
  const { importState, startImport } = useProcedureImport();
  const error = importState.stage === "failed" ? importState.error : undefined;
  const canRetry =
    isTransientError(error) || hasErrorCode(error, "import_interrupted", "too_many_imports");

  useEffect(
    () => startImport({ source: "document", file, language }),
    [file, language, startImport],
  );

  return (
    <Screen
      scroll
      header={<DetailHeader title={t("handbook.document.title")} subtitle={file.name} />}
      footer={
        error &&
        (canRetry ? (
          <Button
            label={t("common.retry")}
            icon="refresh-cw"
            onPress={() => startImport({ source: "document", file, language })}
          />
        ) : (
          <Button label={t("handbook.document.chooseAnother")} onPress={pickDocument} />
        ))
      }
    >
      {"progress" in importState && <ImportProgress source="document" {...importState} />}
      {error && (
        <EmptyState
          tone="danger"
          icon="file-text"
          title={t("handbook.document.failed")}
          message={describeError(error)}
        />
      )}
    </Screen>
  );
}
