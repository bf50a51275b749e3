import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { FieldError } from "@/components/ui/FieldError";
import { ListRow } from "@/components/ui/ListRow";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { useAssigneeOptions } from "@/hooks/task-planning/use-assignee-options";
import { useMembers } from "@/hooks/team/use-members";
import { getAssignmentKey, listAssignees } from "@/lib/task-planning/assignment";
import type { Assignment } from "@/lib/task-planning/types";
import type { Member } from "@/lib/team/members";
import { MAX_UNSEARCHABLE_COUNT } from "@/lib/text";

import { LoadFailureNotice } from "./LoadFailureNotice";
import { RoleTagSheet } from "./RoleTagSheet";
import { RowNotice } from "./RowNotice";

type AssigneeRowProps = {
  value: Assignment | null;
  onChange: (assignment: Assignment | null) => void;
  error?: string;
};

export function AssigneeRow({ value, onChange, error }: AssigneeRowProps) {
  const { t } = useTranslation();
  const membersQuery = useMembers();
  const { options, getAssignment, getLabel } = useAssigneeOptions([value?.assigneeRoleTag]);
  const [openSheet, setOpenSheet] = useState<"options" | "roleTag" | null>(null);
  const title = t("taskPlanning.assignee.title");

  return (
    <>
      <ListRow
        icon="users"
        iconTone={error ? "danger" : undefined}
        title={title}
        value={(value && getLabel(value)) ?? t("taskPlanning.assignee.choose")}
        onPress={() => setOpenSheet("options")}
      />
      {error && (
        <RowNotice>
          <FieldError message={error} />
        </RowNotice>
      )}
      <LoadFailureNotice query={membersQuery} />
      {value && membersQuery.data && <NoAssigneeNotice value={value} members={membersQuery.data} />}
      <OptionSheet
        visible={openSheet === "options"}
        onClose={() => setOpenSheet(null)}
        title={title}
        options={options}
        searchable={options.length > MAX_UNSEARCHABLE_COUNT}
        value={value ? getAssignmentKey(value) : undefined}
        onSelect={(key) => onChange(getAssignment(key))}
        action={{
          label: t("taskPlanning.assignee.newRoleTag"),
          onPress: () => setOpenSheet("roleTag"),
        }}
      />
      <RoleTagSheet
        visible={openSheet === "roleTag"}
        onClose={() => setOpenSheet(null)}
        onConfirm={(assigneeRoleTag) => onChange({ assigneeId: null, assigneeRoleTag })}
      />
    </>
  );
}

function NoAssigneeNotice({ value, members }: { value: Assignment; members: readonly Member[] }) {
  const { t } = useTranslation();
  if (listAssignees(value, members).length > 0) return null;
  const machine = members.find(({ id, active }) => active && id === value.assigneeId);
  const cause = value.assigneeRoleTag ? "roleTag" : machine ? "machine" : "inactive";
  const name = value.assigneeRoleTag ?? machine?.displayName;
  return (
    <RowNotice>
      <Banner message={t(`taskPlanning.assignee.warnings.${cause}`, { name })} />
    </RowNotice>
  );
}
