import type { components } from "../api/schema";

type Schemas = components["schemas"];

export type Shift = Schemas["ShiftResponse"];
export type ShiftDetail = Schemas["ShiftDetailResponse"];
export type ShiftEvent = Schemas["ShiftEventResponse"];
export type ShiftFlag = Schemas["ShiftFlag"];
export type Attendance = Schemas["AttendanceResponse"];
export type WeekHours = Schemas["WeekHoursResponse"];
export type ShiftTimes = Pick<Shift, "clockInAt" | "clockOutAt">;
