import type { DateTimePickerProps } from "@/lib/adapters/types";

import { FakeCalendar } from "./FakeCalendar";
import { FakeTimePicker } from "./FakeTimePicker";

/** Each choice is a button with the test id `date-YYYY-MM-DD`, `hour-HH` or `minute-mm`. */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  return props.mode === "date" ? <FakeCalendar {...props} /> : <FakeTimePicker {...props} />;
}
