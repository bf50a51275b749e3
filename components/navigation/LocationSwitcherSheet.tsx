import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Divider } from "@/components/ui/Divider";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useMembership } from "@/hooks/session/use-membership";
import { useProfile } from "@/hooks/session/use-profile";
import { useSheetDismissal } from "@/hooks/use-sheet-dismissal";

import { MembershipRow } from "./MembershipRow";

type LocationSwitcherSheetProps = {
  visible: boolean;
  onClose: () => void;
  onSelect: (locationId: string) => void;
};

export function LocationSwitcherSheet({ visible, onClose, onSelect }: LocationSwitcherSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { memberships } = useProfile();
  const current = useMembership();
  const { closeAndRun, onDismissed } = useSheetDismissal(onClose);

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      onDismissed={onDismissed}
      title={t("navigation.switcher.title")}
      padded={false}
    >
      <View role="radiogroup">
        {memberships.map((membership) => (
          <MembershipRow
            key={membership.id}
            membership={membership}
            selected={membership.id === current.id}
            onPress={() =>
              membership.id === current.id
                ? onClose()
                : closeAndRun(() => onSelect(membership.locationId))
            }
          />
        ))}
      </View>
      <Divider />
      {current.isOwner && (
        <ListRow
          icon="grid"
          title={t("navigation.allLocations")}
          onPress={() => closeAndRun(() => navigation.navigate("AllLocations"))}
        />
      )}
      <ListRow
        icon="user-plus"
        title={t("auth.welcome.join")}
        onPress={() => closeAndRun(() => navigation.navigate("Join", {}))}
      />
      <ListRow
        icon="briefcase"
        title={t("auth.welcome.create")}
        onPress={() => closeAndRun(() => navigation.navigate("CreateBusiness"))}
      />
    </Sheet>
  );
}
