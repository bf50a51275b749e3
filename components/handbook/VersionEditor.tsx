import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { IconButton } from "@/components/ui/IconButton";
import { useToast } from "@/components/ui/ToastProvider";
import { useDraftEditor } from "@/hooks/handbook/use-draft-editor";
import { useVersionMutations } from "@/hooks/handbook/use-procedure-mutations";
import { useWritingLanguages } from "@/hooks/handbook/use-procedures";
import { useTranslationLanguages } from "@/hooks/translation/use-translation-languages";
import type { Procedure } from "@/lib/handbook/procedures";

import { ButtonRow } from "./ButtonRow";
import { EditorLayout } from "./EditorLayout";

export function VersionEditor({ procedure, language }: { procedure: Procedure; language: string }) {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const { getLanguageName } = useWritingLanguages();
  const { isAvailable: hasTranslator } = useTranslationLanguages();
  const { saveVersion, deleteVersion, translateOriginal } = useVersionMutations(
    procedure,
    language,
  );
  const [isDeleting, setIsDeleting] = useState(false);
  const findVersion = ({ versions }: Procedure) =>
    versions.find((version) => version.language === language);
  const version = findVersion(procedure);
  const editor = useDraftEditor(`${procedure.id}.${language}`, {
    procedureId: procedure.id,
    baseRevision: version?.revision ?? null,
    sourceRevision: procedure.revision,
    title: version?.title ?? "",
    bodyMarkdown: version?.bodyMarkdown ?? "",
    language,
  });
  const { title, bodyMarkdown } = procedure;

  const prefillTranslation = () =>
    translateOriginal.mutate(undefined, {
      onSuccess(result) {
        editor.changeDraft({ title: result.title ?? title, bodyMarkdown: result.text });
        toast.info(t("handbook.versions.checkTranslation"));
      },
      onError: toast.reportError,
    });

  function handleSaved(result: Procedure) {
    if (findVersion(result)?.outOfDate) return toast.info(t("handbook.versions.savedOutOfDate"));
    toast.success(t("handbook.versions.saved"));
    navigation.goBack();
  }

  const prefillButtons = (
    <ButtonRow
      buttons={[
        Boolean(hasTranslator) && {
          label: t("handbook.versions.translate"),
          icon: "globe",
          variant: "secondary",
          loading: translateOriginal.isPending,
          onPress: prefillTranslation,
        },
        {
          label: t("handbook.versions.copyOriginal"),
          icon: "copy",
          variant: "secondary",
          onPress: () => editor.changeDraft({ title, bodyMarkdown }),
        },
      ]}
    />
  );

  return (
    <>
      <EditorLayout
        editor={editor}
        original={procedure}
        isSaving={saveVersion.isPending || translateOriginal.isPending}
        header={
          <DetailHeader
            title={t("handbook.versions.editorTitle", {
              language: version?.languageName ?? getLanguageName(language),
            })}
            subtitle={title}
            right={
              version && (
                <IconButton
                  icon="trash-2"
                  label={t("handbook.versions.delete")}
                  onPress={() => setIsDeleting(true)}
                />
              )
            }
          />
        }
        aboveFields={
          version?.outOfDate && (
            <Banner
              icon="refresh-cw"
              title={t("handbook.versions.originalChanged")}
              message={t("handbook.versions.reviewHint")}
            />
          )
        }
        belowFields={!editor.draft.bodyMarkdown && prefillButtons}
        actions={
          <Button
            label={t("handbook.versions.save")}
            loading={saveVersion.isPending}
            onPress={() =>
              editor.submitDraft({
                requiresBody: true,
                save: saveVersion.mutateAsync,
                onSaved: handleSaved,
              })
            }
          />
        }
      />
      <ConfirmSheet
        visible={isDeleting}
        onClose={() => setIsDeleting(false)}
        title={t("handbook.versions.deleteTitle")}
        message={t("handbook.versions.deleteMessage")}
        confirmLabel={t("common.delete")}
        destructive
        onConfirm={() => deleteVersion.mutateAsync()}
        onDone={() => {
          editor.markSaved();
          navigation.goBack();
        }}
      />
    </>
  );
}
