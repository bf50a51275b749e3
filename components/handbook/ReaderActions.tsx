import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "@/components/ui/ToastProvider";
import { useSetProcedureStatus } from "@/hooks/handbook/use-procedure-mutations";
import {
  listPendingLanguages,
  type PendingLanguage,
  type Procedure,
} from "@/lib/handbook/procedures";

import { ButtonRow } from "./ButtonRow";
import { VersionOfferSheet } from "./VersionOfferSheet";

/** The manager's footer: Edit, and Publish for a draft. */
export function ReaderActions({ procedure }: { procedure: Procedure }) {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const { id: procedureId } = procedure;
  const setStatus = useSetProcedureStatus(procedureId);
  const [offeredLanguages, setOfferedLanguages] = useState<PendingLanguage[]>([]);
  const isDraft = procedure.status === "draft";

  const publishProcedure = () =>
    setStatus.mutate("published", {
      onSuccess() {
        const languages = listPendingLanguages(procedure);
        if (languages.length === 0) toast.success(t("handbook.published"));
        setOfferedLanguages(languages);
      },
      onError: toast.reportError,
    });

  return (
    <>
      <ButtonRow
        buttons={[
          {
            label: t("common.edit"),
            icon: "edit-2",
            variant: isDraft ? "secondary" : "primary",
            onPress: () => navigation.navigate("ProcedureEditor", { procedureId }),
          },
          isDraft && {
            label: t("handbook.publish"),
            loading: setStatus.isPending,
            onPress: publishProcedure,
          },
        ]}
      />
      <VersionOfferSheet
        languages={offeredLanguages}
        onClose={() => setOfferedLanguages([])}
        onDone={(language) =>
          language && navigation.navigate("ProcedureVersionEditor", { procedureId, language })
        }
      />
    </>
  );
}
