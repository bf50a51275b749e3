import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet } from "@/components/ui/ActionSheet";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { ListRow } from "@/components/ui/ListRow";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { ReasonSheet } from "@/components/ui/ReasonSheet";
import { RowGroup } from "@/components/ui/RowGroup";
import { useToast } from "@/components/ui/ToastProvider";

import { ignorePress } from "./layout";

const SHEET_NAMES = ["ActionSheet", "OptionSheet", "ConfirmSheet", "ReasonSheet"] as const;
const OPTIONS = Array.from({ length: 400 }, (_, index) => ({
  value: index,
  label: `Option ${index + 1}`,
}));

export function SheetsPage() {
  const { t } = useTranslation();
  const toast = useToast();
  const [openSheet, setOpenSheet] = useState<(typeof SHEET_NAMES)[number]>();
  const [optionValue, setOptionValue] = useState(2);
  const getSheetProps = (name: typeof openSheet) => ({
    visible: openSheet === name,
    onClose: () => setOpenSheet(undefined),
  });

  return (
    <>
      <RowGroup>
        {SHEET_NAMES.map((name) => (
          <ListRow key={name} title={name} onPress={() => setOpenSheet(name)} />
        ))}
        <ListRow
          title="Success toast"
          onPress={() =>
            toast.success("Task completed", {
              action: { label: t("common.undo"), onPress: ignorePress },
            })
          }
        />
        <ListRow title="Error toast" onPress={() => toast.error(t("common.unknownError"))} />
      </RowGroup>
      <ActionSheet
        {...getSheetProps("ActionSheet")}
        title="Open the espresso bar"
        actions={[
          {
            label: t("common.copy"),
            icon: "copy",
            onPress: () => toast.success(t("common.copied")),
          },
          {
            label: t("common.delete"),
            icon: "trash-2",
            destructive: true,
            onPress: () => setOpenSheet("ConfirmSheet"),
          },
        ]}
      />
      <OptionSheet
        {...getSheetProps("OptionSheet")}
        title="Choose one"
        searchable
        options={OPTIONS}
        value={optionValue}
        onSelect={setOptionValue}
      />
      <ConfirmSheet
        {...getSheetProps("ConfirmSheet")}
        title="Delete this comment?"
        message="In the gallery this request always fails."
        confirmLabel={t("common.delete")}
        destructive
        onConfirm={() => Promise.reject(new Error("The gallery has no server."))}
      />
      <ReasonSheet
        {...getSheetProps("ReasonSheet")}
        title="Skip this task"
        message="The team sees your reason."
        confirmLabel={t("common.save")}
        onConfirm={toast.success}
      />
    </>
  );
}
