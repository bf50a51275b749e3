import { DeleteAccountScreen } from "./DeleteAccountScreen";
import { HelpScreen } from "./HelpScreen";
import { JoinScreen } from "./JoinScreen";
import { NotificationSettingsScreen } from "./NotificationSettingsScreen";
import { PrivacyScreen } from "./PrivacyScreen";
import { SettingsScreen } from "./SettingsScreen";

export const settingsScreens = {
  Settings: SettingsScreen,
  NotificationSettings: NotificationSettingsScreen,
  Help: HelpScreen,
  Privacy: PrivacyScreen,
  DeleteAccount: DeleteAccountScreen,
  Join: JoinScreen,
};
