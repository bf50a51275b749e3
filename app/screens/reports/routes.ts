import { MemberHoursScreen } from "./MemberHoursScreen";
import { ReportsScreen } from "./ReportsScreen";

export const reportScreens = {
  Reports: ReportsScreen,
  MemberHours: MemberHoursScreen,
};
