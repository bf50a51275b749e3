import { AllLocationsScreen } from "./AllLocationsScreen";
import { ModulesScreen } from "./ModulesScreen";

export const locationScreens = {
  AllLocations: AllLocationsScreen,
  Modules: ModulesScreen,
};
