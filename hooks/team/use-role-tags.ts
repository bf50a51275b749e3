import { useTemplates } from "@/hooks/task-planning/use-templates";
import { deduplicateRoleTags } from "@/lib/team/role-tags";

import { useInvites } from "./use-invites";
import { useMembers } from "./use-members";

/** The role tags of the selected location's members, pending invites and tasks. For managers only. */
export function useRoleTags(): string[] {
  const members = useMembers().data ?? [];
  const invites = useInvites().data ?? [];
  const templates = useTemplates({ archived: false }).data ?? [];
  return deduplicateRoleTags([
    ...[...members, ...invites].flatMap(({ roleTags }) => roleTags),
    ...templates.flatMap(({ assigneeRoleTag }) => assigneeRoleTag ?? []),
  ]);
}
