import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { OptionRow } from "@/components/ui/OptionRow";
import { useChecklists } from "@/hooks/checklists/use-checklists";
import { MAX_UNSEARCHABLE_COUNT } from "@/lib/text";

import { LoadFailureNotice } from "./LoadFailureNotice";

type ChecklistRowProps = { value: string | null; onChange: (checklistId: string | null) => void };

export function ChecklistRow({ value, onChange }: ChecklistRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useChecklists();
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
      <OptionRow
        icon="check-square"
        title={t("tasks.detail.checklist")}
        options={options}
        searchable={options.length > MAX_UNSEARCHABLE_COUNT}
        value={value}
        valueLabel={value ? undefined : t("common.none")}
        onSelect={onChange}
        action={{
          label: t("checklists.create"),
          onPress: () => navigation.navigate("ChecklistEditor", { isForTask: true }),
        }}
      />
      <LoadFailureNotice query={query} />
    </>
  );
}
