import { ShiftDetailScreen } from "./ShiftDetailScreen";
import { MyHoursScreen } from "./MyHoursScreen";

export const shiftScreens = {
  ShiftDetail: ShiftDetailScreen,
  MyHours: MyHoursScreen,
};
