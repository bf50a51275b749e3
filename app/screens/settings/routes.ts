import { SettingsScreen } from "./SettingsScreen";
import { JoinScreen } from "./JoinScreen";

export const settingsScreens = {
  Settings: SettingsScreen,
  Join: JoinScreen,
};
