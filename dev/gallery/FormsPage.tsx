import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/Chip";
import { DateTimeRow } from "@/components/ui/DateTimeRow";
import { DayStepper } from "@/components/ui/DayStepper";
import { RowGroup } from "@/components/ui/RowGroup";
import { SearchField } from "@/components/ui/SearchField";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { TextField } from "@/components/ui/TextField";
import { formatWeekday } from "@/lib/format";

import { Row } from "./layout";

const TODAY = "2027-01-11";
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const REPEAT_LABELS = {
  en: ["Never", "Daily", "Weekly", "Monthly"],
  lt: ["Niekada", "Kasdien", "Kas savaitę", "Kas mėnesį"],
};

export function FormsPage() {
  const { t, i18n } = useTranslation();
  const [query, setQuery] = useState("grinder");
  const [day, setDay] = useState(TODAY);
  const [time, setTime] = useState("15:00");
  const [repeatIndex, setRepeatIndex] = useState(2);
  const [selectedWeekday, setSelectedWeekday] = useState(4);
  const repeatLabels = REPEAT_LABELS[i18n.language === "lt" ? "lt" : "en"];

  return (
    <>
      <SearchField value={query} onChangeText={setQuery} />
      <TextField
        label="Title"
        defaultValue="Deep-clean the grinder"
        hint="Shown on the task's card."
      />
      <TextField label="Description" placeholder="Anything the team should know" multiline />
      <TextField label="Email" defaultValue="ruta@" error={t("common.validation.email")} />
      <TextField label="Comment" hideLabel placeholder="Write a comment" pill multiline />
      <RowGroup>
        <DateTimeRow title="Starts" mode="date" value={day} onChange={setDay} />
        <DateTimeRow title="Due" mode="time" value={time} onChange={setTime} />
      </RowGroup>
      <DayStepper value={day} today={TODAY} maximumDate={TODAY} onChange={setDay} />
      <SegmentedControl
        options={repeatLabels.map((label, value) => ({ label, value }))}
        value={repeatIndex}
        onChange={setRepeatIndex}
      />
      <Row>
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            round
            label={formatWeekday(weekday, i18n.language, "short")}
            selected={weekday === selectedWeekday}
            onPress={() => setSelectedWeekday(weekday)}
          />
        ))}
      </Row>
    </>
  );
}
