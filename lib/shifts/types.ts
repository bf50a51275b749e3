import type { Schemas } from "../api/types";

export type Shift = Schemas["ShiftResponse"];
export type ShiftDetail = Schemas["ShiftDetailResponse"];
export type ShiftEvent = Schemas["ShiftEventResponse"];
export type ShiftFlag = Schemas["ShiftFlag"];
export type Attendance = Schemas["AttendanceResponse"];
export type WeekHours = Schemas["WeekHoursResponse"];
export type ShiftTimes = Pick<Shift, "clockInAt" | "clockOutAt">;
