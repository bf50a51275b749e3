import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ActionSheet } from "@/components/ui/ActionSheet";

export function AddMemberSheet(props: { visible: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ActionSheet
      {...props}
      title={t("team.add.title")}
      actions={[
        {
          icon: "user-plus",
          label: t("team.add.person"),
          subtitle: t("team.add.personHint"),
          onPress: () => navigation.navigate("InviteEditor"),
        },
        {
          icon: "cpu",
          label: t("team.add.robot"),
          subtitle: t("team.add.robotHint"),
          onPress: () => navigation.navigate("MachineEditor", { kind: "robot" }),
        },
        {
          icon: "thermometer",
          label: t("team.add.equipment"),
          subtitle: t("team.add.equipmentHint"),
          onPress: () => navigation.navigate("MachineEditor", { kind: "equipment" }),
        },
      ]}
    />
  );
}
