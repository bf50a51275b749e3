import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ProcedureMenu } from "@/components/handbook/ProcedureMenu";
import { ProcedureReader } from "@/components/handbook/ProcedureReader";
import { ReaderActions } from "@/components/handbook/ReaderActions";
import { VersionRows } from "@/components/handbook/VersionRows";
import { DetailHeader } from "@/components/navigation/DetailHeader";
import { QueryBoundary } from "@/components/query/QueryBoundary";
import { Banner } from "@/components/ui/Banner";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useProcedure } from "@/hooks/handbook/use-procedures";
import { useMarkRecordRead } from "@/hooks/notifications/use-mark-record-read";
import { useMembership } from "@/hooks/session/use-membership";
import { isAccessError } from "@/lib/api/errors";

type ProcedureScreenProps = StaticScreenProps<{ procedureId: string; language?: string }>;

export function ProcedureScreen({ route }: ProcedureScreenProps) {
  const { procedureId, language } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager, location } = useMembership();
  const query = useProcedure(procedureId);
  useMarkRecordRead(procedureId);
  const editableProcedure = isManager && !isAccessError(query.error) ? query.data : undefined;
  const openVersion = (code: string) =>
    navigation.navigate("ProcedureVersionEditor", { procedureId, language: code });

  return (
    <Screen
      scroll
      onRefresh={query.refetch}
      header={
        <DetailHeader
          title={t("handbook.reader.title")}
          subtitle={location.name}
          right={editableProcedure && <ProcedureMenu procedure={editableProcedure} />}
        />
      }
      footer={editableProcedure && <ReaderActions procedure={editableProcedure} />}
    >
      <QueryBoundary query={query} skeleton={<Skeleton shape="detail" />}>
        {(procedure) => (
          <>
            {procedure.status === "draft" && (
              <Banner tone="accent" icon="eye-off" message={t("handbook.reader.draftNotice")} />
            )}
            <ProcedureReader key={procedureId} procedure={procedure} initialLanguage={language} />
            {isManager && <VersionRows procedure={procedure} onOpen={openVersion} />}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
