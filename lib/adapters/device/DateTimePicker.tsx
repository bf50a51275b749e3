import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { endOfDay } from "date-fns/endOfDay";
import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { parseISO } from "date-fns/parseISO";
import { useEffect, useEffectEvent } from "react";

import { colors } from "@/lib/theme";

import type { DateTimePickerProps } from "../types";

const VALUE_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };
/** A day without a daylight saving change, so that every time of day exists on it. */
const REFERENCE_DATE = new Date(2020, 0, 15);

/** Values are parsed and formatted in the device's time zone, the one the picker displays. */
function toNativeProps({ mode, value, minimumDate, maximumDate }: DateTimePickerProps) {
  return {
    value: parse(value, VALUE_FORMATS[mode], REFERENCE_DATE),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? endOfDay(parseISO(maximumDate)) : undefined,
  };
}

export function InlineDateTimePicker(props: DateTimePickerProps) {
  const { mode, locale, onChange } = props;
  return (
    <NativeDateTimePicker
      {...toNativeProps(props)}
      mode={mode}
      display={mode === "date" ? "inline" : "spinner"}
      // British English has the app's 24-hour clock and starts the week on Monday.
      locale={locale === "en" ? "en-GB" : locale}
      themeVariant="light"
      accentColor={colors.accent}
      onValueChange={(_, date) => onChange(format(date, VALUE_FORMATS[mode]))}
    />
  );
}

/** Opens the dialog once: the library's component resets it whenever a callback prop changes. */
export function DialogDateTimePicker(props: DateTimePickerProps) {
  const { mode, onChange, onClose } = props;
  const getNativeProps = useEffectEvent(() => toNativeProps(props));
  const closeDialog = useEffectEvent((date?: Date) => {
    if (date) onChange(format(date, VALUE_FORMATS[mode]));
    onClose?.();
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getNativeProps(),
      mode,
      is24Hour: true,
      onValueChange: (_, date) => closeDialog(date),
      onDismiss: () => closeDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
