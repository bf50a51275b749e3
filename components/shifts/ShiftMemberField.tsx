import { useState } from "react";
import { useTranslation } from "react-i18next";

import { QueryBoundary } from "@/components/query/QueryBoundary";
import { Avatar } from "@/components/ui/Avatar";
import { FieldError } from "@/components/ui/FieldError";
import { ListRow } from "@/components/ui/ListRow";
import { OptionSheet } from "@/components/ui/OptionSheet";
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
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = (query.data ?? [])
    .filter((member) => member.kind === "person")
    .map((member) => ({
      value: member.id,
      label: member.displayName,
      subtitle: member.active ? undefined : t("shifts.editor.inactiveMember"),
      leading: <Avatar name={member.displayName} size="small" />,
    }));
  const chosenName = options.find((option) => option.value === value)?.label;

  return (
    <>
      <QueryBoundary compact query={query} skeleton={<Skeleton count={1} />}>
        {() => (
          <RowGroup>
            <ListRow
              icon="user"
              title={t("shifts.editor.member")}
              value={chosenName ?? t("shifts.editor.chooseMember")}
              onPress={() => setIsSheetVisible(true)}
            />
          </RowGroup>
        )}
      </QueryBoundary>
      <FieldError message={error} />
      <OptionSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t("shifts.editor.member")}
        searchable={options.length > MAX_UNSEARCHABLE_COUNT}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
