import { useTranslation } from "react-i18next";

import { MemberAvatar } from "@/components/team/MemberAvatar";
import { Avatar } from "@/components/ui/Avatar";
import type { SheetOption } from "@/components/ui/OptionSheet";
import { useMembers } from "@/hooks/team/use-members";
import { useRoleTags } from "@/hooks/team/use-role-tags";
import { formatNameList, getFirstName } from "@/lib/format";
import { getAssignmentKey, listAssignees } from "@/lib/task-planning/assignment";
import type { Assignment } from "@/lib/task-planning/types";
import { describeMember, groupMembers, type Member } from "@/lib/team/members";
import { deduplicateRoleTags } from "@/lib/team/role-tags";

/** The options of an assignee picker: role tags, then people, then robots and equipment. */
export function useAssigneeOptions(extraRoleTags: readonly (string | null | undefined)[]) {
  const { t, i18n } = useTranslation();
  const members = useMembers().data ?? [];
  const roleTags = [...useRoleTags(), ...extraRoleTags].filter((tag) => typeof tag === "string");
  const { people, machines } = groupMembers(members, "", i18n.language);
  const assignmentsByKey = new Map<string | null, Assignment>();

  function registerAssignment(assignment: Assignment): string {
    const key = getAssignmentKey(assignment);
    assignmentsByKey.set(key, assignment);
    return key;
  }

  function createRoleOption(roleTag: string): SheetOption<string> {
    const assignment = { assigneeId: null, assigneeRoleTag: roleTag };
    const names = listAssignees(assignment, members).map((one) => getFirstName(one.displayName));
    return {
      value: registerAssignment(assignment),
      label: roleTag,
      subtitle: formatNameList(names, i18n.language) || t("taskPlanning.assignee.nobodyYet"),
      leading: <Avatar icon="users" />,
    };
  }

  function createMemberOption(member: Member): SheetOption<string> {
    return {
      value: registerAssignment({ assigneeId: member.id, assigneeRoleTag: null }),
      label: member.displayName,
      subtitle: describeMember(member),
      leading: <MemberAvatar member={member} />,
    };
  }

  return {
    options: [
      ...deduplicateRoleTags(roleTags).sort().map(createRoleOption),
      ...[...people, ...machines].map(createMemberOption),
    ],
    getAssignment: (key: string | null) => assignmentsByKey.get(key) ?? null,
    getLabel: ({ assigneeId, assigneeRoleTag }: Assignment) =>
      assigneeRoleTag ?? members.find(({ id }) => id === assigneeId)?.displayName,
  };
}
