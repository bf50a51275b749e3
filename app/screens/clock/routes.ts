import { ClockInScreen } from "./ClockInScreen";
import { ClockOutScreen } from "./ClockOutScreen";

export const clockScreens = {
  ClockIn: ClockInScreen,
  ClockOut: ClockOutScreen,
};
