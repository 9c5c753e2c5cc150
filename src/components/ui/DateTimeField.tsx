import { useApp, useNow } from "@/hooks/useApp";
import { useFormats, useLocale } from "@/hooks/useLocale";
import { toInstant, toLocalDate, toLocalTime } from "@/lib/localTime";

import { FormField } from "./FormField";

/** A day on which no zone changed its clocks, so that every wall time exists. */
const TIME_PICKER_DATE = "2023-01-01";

interface DateTimeFieldProps {
  label: string;
  mode: "time" | "date";
  /** HH:mm or YYYY-MM-DD, by `mode`. */
  value: string;
  onChange(value: string): void;
}

export function DateTimeField({ label, mode, value, onChange }: DateTimeFieldProps) {
  const { DateTimeInput } = useApp().services;
  const { formatTag, is24Hour } = useLocale();
  const { formatTime, formatDate } = useFormats();
  const now = useNow();
  const isTime = mode === "time";
  const instant = isTime ? toInstant(TIME_PICKER_DATE, value) : toInstant(value, "12:00");

  return (
    <FormField label={label}>
      <DateTimeInput
        mode={mode}
        label={label}
        value={new Date(instant)}
        displayValue={isTime ? formatTime(value) : formatDate(instant, now)}
        locale={formatTag}
        is24Hour={is24Hour}
        onChange={(date) => onChange((isTime ? toLocalTime : toLocalDate)(date.getTime()))}
      />
    </FormField>
  );
}
