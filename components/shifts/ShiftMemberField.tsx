import { useTranslation } from "react-i18next";

import { QueryBoundary } from "@/components/query/QueryBoundary";
import { Avatar } from "@/components/ui/Avatar";
import { FieldError } from "@/components/ui/FieldError";
import { OptionRow } from "@/components/ui/OptionRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Skeleton } from "@/components/ui/Skeleton";
import { useMembers } from "@/hooks/team/use-members";
import { MAX_UNSEARCHABLE_COUNT } from "@/lib/text";

type ShiftMemberFieldProps = {
  value: string;
  error?: string;
  onChange: (membershipId: string) => void;
};

/** It offers deactivated people too, who may still be owed hours. */
export function ShiftMemberField({ value, error, onChange }: ShiftMemberFieldProps) {
  const { t } = useTranslation();
  const query = useMembers();
  const options = (query.data ?? [])
    .filter((member) => member.kind === "person")
    .map((member) => ({
      value: member.id,
      label: member.displayName,
      subtitle: member.active ? undefined : t("shifts.editor.inactiveMember"),
      leading: <Avatar name={member.displayName} size="small" />,
    }));

  return (
    <>
      <QueryBoundary compact query={query} skeleton={<Skeleton count={1} />}>
        {() => (
          <RowGroup>
            <OptionRow
              icon="user"
              title={t("shifts.editor.member")}
              searchable={options.length > MAX_UNSEARCHABLE_COUNT}
              options={options}
              value={value}
              valueLabel={value ? undefined : t("shifts.editor.chooseMember")}
              onSelect={onChange}
            />
          </RowGroup>
        )}
      </QueryBoundary>
      <FieldError message={error} />
    </>
  );
}
