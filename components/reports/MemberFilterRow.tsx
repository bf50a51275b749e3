import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/ui/Avatar";
import { ListRow } from "@/components/ui/ListRow";
import { OptionSheet } from "@/components/ui/OptionSheet";
import type { ReportMember } from "@/lib/reports/export-request";
import { MAX_UNSEARCHABLE_COUNT } from "@/lib/text";

type MemberFilterRowProps = {
  members: readonly ReportMember[];
  value: ReportMember | undefined;
  onChange: (member: ReportMember | undefined) => void;
};

export function MemberFilterRow({ members, value, onChange }: MemberFilterRowProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setSheetVisible] = useState(false);
  const memberOptions = members.map(({ membershipId, displayName }) => ({
    value: membershipId,
    label: displayName,
    leading: <Avatar name={displayName} />,
  }));
  return (
    <>
      <ListRow
        icon="users"
        title={value?.displayName ?? t("reports.hours.everyone")}
        accessibilityHint={t("reports.hours.member")}
        onPress={() => setSheetVisible(true)}
      />
      <OptionSheet<string | null>
        visible={isSheetVisible}
        title={t("reports.hours.member")}
        subtitle={t("reports.hours.memberHint")}
        searchable={members.length > MAX_UNSEARCHABLE_COUNT}
        options={[
          { value: null, label: t("reports.hours.everyone"), icon: "users" },
          ...memberOptions,
        ]}
        value={value?.membershipId ?? null}
        onSelect={(id) => onChange(members.find(({ membershipId }) => membershipId === id))}
        onClose={() => setSheetVisible(false)}
      />
    </>
  );
}
