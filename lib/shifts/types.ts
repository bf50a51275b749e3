import type { Schemas } from "../api/types";

export type Shift = Schemas["ShiftResponse"];
export type ShiftEvent = Schemas["ShiftEventResponse"];
export type Attendance = Schemas["AttendanceResponse"];
export type WeekHours = Schemas["WeekHoursResponse"];
export type ShiftTimes = Pick<Shift, "clockInAt" | "clockOutAt">;
