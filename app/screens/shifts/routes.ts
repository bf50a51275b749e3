import { AddShiftScreen } from "./AddShiftScreen";
import { CorrectShiftScreen } from "./CorrectShiftScreen";
import { MyHoursScreen } from "./MyHoursScreen";
import { ShiftDetailScreen } from "./ShiftDetailScreen";
import { ShiftReviewScreen } from "./ShiftReviewScreen";

export const shiftScreens = {
  AddShift: AddShiftScreen,
  CorrectShift: CorrectShiftScreen,
  MyHours: MyHoursScreen,
  ShiftDetail: ShiftDetailScreen,
  ShiftReview: ShiftReviewScreen,
};
