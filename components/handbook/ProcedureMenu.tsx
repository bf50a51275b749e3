import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet, type SheetAction } from "@/components/ui/ActionSheet";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { IconButton } from "@/components/ui/IconButton";
import { useToast } from "@/components/ui/ToastProvider";
import {
  useDeleteProcedure,
  useSetProcedureStatus,
} from "@/hooks/handbook/use-procedure-mutations";
import type { Procedure } from "@/lib/handbook/procedures";

/** The manager's header button, with Unpublish and Delete. */
export function ProcedureMenu({ procedure }: { procedure: Procedure }) {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const setStatus = useSetProcedureStatus(procedure.id);
  const deleteProcedure = useDeleteProcedure(procedure.id);
  const [openSheet, setOpenSheet] = useState<"actions" | "delete">();
  const closeSheet = () => setOpenSheet(undefined);

  const unpublishAction: SheetAction = {
    label: t("handbook.reader.unpublish"),
    subtitle: t("handbook.reader.unpublishHint"),
    icon: "eye-off",
    onPress: () =>
      setStatus.mutate("draft", {
        onSuccess: () => toast.success(t("handbook.reader.unpublished")),
        onError: toast.reportError,
      }),
  };
  const deleteAction: SheetAction = {
    label: t("common.delete"),
    icon: "trash-2",
    destructive: true,
    onPress: () => setOpenSheet("delete"),
  };

  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={t("common.moreActions")}
        loading={setStatus.isPending}
        onPress={() => setOpenSheet("actions")}
      />
      <ActionSheet
        visible={openSheet === "actions"}
        onClose={closeSheet}
        title={procedure.title}
        actions={
          procedure.status === "published" ? [unpublishAction, deleteAction] : [deleteAction]
        }
      />
      <ConfirmSheet
        visible={openSheet === "delete"}
        onClose={closeSheet}
        title={t("handbook.reader.deleteTitle")}
        message={t("handbook.reader.deleteMessage", { title: procedure.title })}
        confirmLabel={t("common.delete")}
        destructive
        onConfirm={() => deleteProcedure.mutateAsync()}
        onDone={() => {
          toast.success(t("handbook.reader.deleted"));
          navigation.goBack();
        }}
      />
    </>
  );
}
