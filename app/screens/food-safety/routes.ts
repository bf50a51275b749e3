import { FoodSafetyScreen } from "./FoodSafetyScreen";
import { TemperatureUnitScreen } from "./TemperatureUnitScreen";

export const foodSafetyScreens = {
  FoodSafety: FoodSafetyScreen,
  TemperatureUnit: TemperatureUnitScreen,
};
