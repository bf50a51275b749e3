import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { CreateBusinessScreen } from "@/app/screens/auth/CreateBusinessScreen";
import { WelcomeScreen } from "@/app/screens/auth/WelcomeScreen";
import { clockScreens } from "@/app/screens/clock/routes";
import { commentScreens } from "@/app/screens/comments/routes";
import { foodSafetyScreens } from "@/app/screens/food-safety/routes";
import { geofenceScreens } from "@/app/screens/geofence/routes";
import { handbookScreens } from "@/app/screens/handbook/routes";
import { locationScreens } from "@/app/screens/locations/routes";
import { questionScreens } from "@/app/screens/questions/routes";
import { reportScreens } from "@/app/screens/reports/routes";
import { settingsScreens } from "@/app/screens/settings/routes";
import { shiftScreens } from "@/app/screens/shifts/routes";
import { taskPlanningScreens } from "@/app/screens/task-planning/routes";
import { taskScreens } from "@/app/screens/tasks/routes";
import { teamScreens } from "@/app/screens/team/routes";
import { ActivityScreen } from "@/app/screens/notifications/ActivityScreen";
import { UnsentChangesScreen } from "@/app/screens/offline-queue/UnsentChangesScreen";
import { useLocationSelection } from "@/hooks/session/use-membership";

import { Tabs } from "./Tabs";

const useHasLocation = () => useLocationSelection().membership !== null;
const useHasNoLocation = () => !useHasLocation();

export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    Location: {
      if: useHasLocation,
      screens: {
        Tabs,
        Activity: ActivityScreen,
        ...clockScreens,
        ...commentScreens,
        ...foodSafetyScreens,
        ...geofenceScreens,
        ...handbookScreens,
        ...locationScreens,
        ...questionScreens,
        ...reportScreens,
        ...shiftScreens,
        ...taskPlanningScreens,
        ...taskScreens,
        ...teamScreens,
      },
    },
    NoLocation: { if: useHasNoLocation, screens: { Welcome: WelcomeScreen } },
    // These work with or without a location, so they must not call useMembership.
    Account: {
      screens: {
        CreateBusiness: CreateBusinessScreen,
        UnsentChanges: UnsentChangesScreen,
        ...settingsScreens,
      },
    },
  },
});

type RootStackType = typeof RootStack;

declare module "@react-navigation/core" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends RootStackType {}
}
