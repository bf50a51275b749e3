import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { useChecklists } from "@/hooks/checklists/use-checklists";
import { MAX_UNSEARCHABLE_COUNT } from "@/lib/text";

import { LoadFailureNotice } from "./LoadFailureNotice";

type ChecklistRowProps = { value: string | null; onChange: (checklistId: string | null) => void };

export function ChecklistRow({ value, onChange }: ChecklistRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useChecklists();
  const [isOpen, setOpen] = useState(false);
  const title = t("tasks.detail.checklist");
  const options = [
    { value: null, label: t("taskPlanning.editor.noChecklist") },
    ...(query.data ?? []).map(({ id, name, items }) => ({
      value: id,
      label: name,
      subtitle: t("checklists.itemCount", { count: items.length }),
    })),
  ];

  return (
    <>
      <ListRow
        icon="check-square"
        title={title}
        value={value ? options.find((option) => option.value === value)?.label : t("common.none")}
        onPress={() => setOpen(true)}
      />
      <LoadFailureNotice query={query} />
      <OptionSheet
        visible={isOpen}
        onClose={() => setOpen(false)}
        title={title}
        options={options}
        searchable={options.length > MAX_UNSEARCHABLE_COUNT}
        value={value}
        onSelect={onChange}
        action={{
          label: t("checklists.create"),
          onPress: () => navigation.navigate("ChecklistEditor", { isForTask: true }),
        }}
      />
    </>
  );
}
