import { AddLocationScreen } from "./AddLocationScreen";
import { AllLocationsScreen } from "./AllLocationsScreen";
import { ModulesScreen } from "./ModulesScreen";

export const locationScreens = {
  AllLocations: AllLocationsScreen,
  AddLocation: AddLocationScreen,
  Modules: ModulesScreen,
};
