import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { FoodSafetyScreen } from "@/app/screens/food-safety/FoodSafetyScreen";
import { HandbookScreen } from "@/app/screens/handbook/HandbookScreen";
import { MoreScreen } from "@/app/screens/more/MoreScreen";
import { TasksScreen } from "@/app/screens/task-planning/TasksScreen";
import { TodayScreen } from "@/app/screens/tasks/TodayScreen";
import { TeamScreen } from "@/app/screens/team/TeamScreen";
import { TabBar } from "@/components/navigation/TabBar";
import { useMembership } from "@/hooks/session/use-membership";

const useIsManager = () => useMembership().isManager;

/** Managers have five tabs already, and reach food safety from More. */
function useHasFoodSafetyTab() {
  const { isManager, business } = useMembership();
  return !isManager && business.enabledModules.length > 0;
}

export const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Today: TodayScreen,
    Tasks: { if: useIsManager, screen: TasksScreen },
    Team: { if: useIsManager, screen: TeamScreen },
    Handbook: HandbookScreen,
    FoodSafety: { if: useHasFoodSafetyTab, screen: FoodSafetyScreen },
    More: MoreScreen,
  },
});
