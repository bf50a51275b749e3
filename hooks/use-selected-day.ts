import { useState } from "react";

import { useBusinessDay } from "./use-now";

/** The day that a list shows. While that is today, it follows the business day as it rolls over. */
export function useSelectedDay() {
  const today = useBusinessDay();
  const [otherDay, setOtherDay] = useState<string | null>(null);
  const selectDay = (day: string) => setOtherDay(day === today ? null : day);
  return { day: otherDay ?? today, today, selectDay };
}
