import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { type Role, ROLES } from "@/lib/team/members";

export function RoleOptions({ value, onChange }: { value: Role; onChange: (role: Role) => void }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t("team.role")}>
      <RowGroup>
        {ROLES.map((role) => (
          <ListRow
            key={role}
            title={t(`common.roles.${role}`)}
            subtitle={t(`team.roleDescriptions.${role}`)}
            selected={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
