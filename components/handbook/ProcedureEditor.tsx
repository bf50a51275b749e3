import { StackActions, useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { useToast } from "@/components/ui/ToastProvider";
import { useDraftEditor } from "@/hooks/handbook/use-draft-editor";
import { useSaveProcedure } from "@/hooks/handbook/use-procedure-mutations";
import { useMembership } from "@/hooks/session/use-membership";
import {
  listPendingLanguages,
  type PendingLanguage,
  type Procedure,
} from "@/lib/handbook/procedures";

import { ButtonRow } from "./ButtonRow";
import { EditorLayout } from "./EditorLayout";
import { ImportChoices } from "./ImportChoices";
import { LanguageRow } from "./LanguageRow";
import { SourceNotice } from "./SourceNotice";
import { VersionOfferSheet } from "./VersionOfferSheet";

/** Without `procedure` it writes a new one. */
export function ProcedureEditor({ procedure }: { procedure?: Procedure }) {
  const { t, i18n } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const { locationId, location } = useMembership();
  const saveProcedure = useSaveProcedure();
  const [newProcedureId] = useState(randomUUID);
  const [offeredLanguages, setOfferedLanguages] = useState<PendingLanguage[]>([]);
  const saved = procedure ?? saveProcedure.data;
  const editor = useDraftEditor(procedure?.id ?? `new.${locationId}`, {
    procedureId: saved?.id ?? newProcedureId,
    baseRevision: saved?.revision ?? null,
    title: saved?.title ?? "",
    bodyMarkdown: saved?.bodyMarkdown ?? "",
    language: saved?.language ?? i18n.language,
  });
  const { procedureId, language } = editor.draft;
  const isPublished = saved?.status === "published";

  function openReader(versionLanguage?: string) {
    navigation.dispatch(StackActions.popTo("Procedure", { procedureId, language }));
    if (versionLanguage) {
      navigation.navigate("ProcedureVersionEditor", { procedureId, language: versionLanguage });
    }
  }

  function handleSaved(result: Procedure) {
    const isVisible = result.status === "published";
    const languages = isVisible ? listPendingLanguages(result) : [];
    if (languages.length > 0) return setOfferedLanguages(languages);
    toast.success(t(isVisible ? "handbook.published" : "handbook.editor.draftSaved"));
    openReader();
  }

  /** A save without `status` leaves it as it is, even if another manager has changed it. */
  function getButtonProps(status?: "published") {
    return {
      loading: saveProcedure.isPending && saveProcedure.variables.status === status,
      disabled: saveProcedure.isPending && saveProcedure.variables.status !== status,
      onPress: () =>
        editor.submitDraft({
          requiresBody: isPublished || status === "published",
          save: (draft) => saveProcedure.mutateAsync({ draft, status }),
          onSaved: handleSaved,
        }),
    };
  }

  // A new procedure shows it first, because Ask relies on the language being right.
  const languageRow = (
    <LanguageRow value={language} onChange={(code) => editor.changeDraft({ language: code })} />
  );

  return (
    <>
      <EditorLayout
        editor={editor}
        isSaving={saveProcedure.isPending}
        header={
          <DetailHeader
            title={t(procedure ? "handbook.editor.editTitle" : "handbook.editor.newTitle")}
            subtitle={location.name}
          />
        }
        aboveFields={
          procedure ? (
            <SourceNotice procedure={procedure} />
          ) : (
            <>
              <ImportChoices language={language} />
              {languageRow}
            </>
          )
        }
        belowFields={procedure && languageRow}
        actions={
          <ButtonRow
            buttons={[
              {
                ...getButtonProps(),
                label: t(isPublished ? "handbook.editor.saveChanges" : "handbook.editor.saveDraft"),
                variant: isPublished ? "primary" : "secondary",
              },
              !isPublished && { ...getButtonProps("published"), label: t("handbook.publish") },
            ]}
          />
        }
      />
      <VersionOfferSheet
        languages={offeredLanguages}
        onClose={() => setOfferedLanguages([])}
        onDone={openReader}
      />
    </>
  );
}
