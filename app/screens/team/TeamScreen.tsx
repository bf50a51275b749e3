import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LocationHeader } from "@/components/navigation/LocationHeader";
import { AttendanceView } from "@/components/shifts/AttendanceView";
import { AddMemberSheet } from "@/components/team/AddMemberSheet";
import { MembersView } from "@/components/team/MembersView";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useTeam } from "@/hooks/team/use-team";
import { useSelectedDay } from "@/hooks/use-selected-day";
import { spacing } from "@/lib/theme";

const TEAM_VIEWS = ["attendance", "members"] as const;

type TeamView = (typeof TEAM_VIEWS)[number];

export function TeamScreen({ route }: StaticScreenProps<{ view?: TeamView } | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const daySelection = useSelectedDay();
  const team = useTeam();
  const [chosenView, setChosenView] = useState(route.params?.view);
  const [isAddSheetVisible, setAddSheetVisible] = useState(false);
  const view = chosenView ?? (team.members.data?.length === 1 ? "members" : "attendance");
  const showsMembers = view === "members";

  function openAddSheet() {
    // Keeps this view once the location has a second member.
    setChosenView("members");
    setAddSheetVisible(true);
  }

  const addAction = showsMembers
    ? { label: t("team.add.title"), onPress: openAddSheet }
    : {
        label: t("shifts.editor.addTitle"),
        onPress: () => navigation.navigate("AddShift", { day: daySelection.day }),
      };

  return (
    <Screen
      scroll={showsMembers}
      padded={showsMembers}
      onRefresh={team.refetch}
      header={
        <>
          <LocationHeader
            title={t("team.title")}
            actions={
              !(showsMembers && team.isEmpty) && (
                <IconButton icon="plus" variant="brand" {...addAction} />
              )
            }
          />
          <View style={styles.views}>
            <SegmentedControl
              options={TEAM_VIEWS.map((value) => ({ value, label: t(`team.${value}`) }))}
              value={view}
              onChange={setChosenView}
            />
          </View>
        </>
      }
    >
      {showsMembers ? (
        <MembersView team={team} onAdd={openAddSheet} />
      ) : (
        <AttendanceView {...daySelection} />
      )}
      <AddMemberSheet visible={isAddSheetVisible} onClose={() => setAddSheetVisible(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
