import { useState } from "react";

import { toInstant, toLocalDate, toLocalTime } from "@/lib/localTime";
import type { DateTimeInputProps } from "@/services/dateTimeInput";

export function DateTimeInput({ mode, label, value, locale, onChange }: DateTimeInputProps) {
  // A browser's field passes through incomplete values while it is typed in; a picker never does.
  const [typedText, setTypedText] = useState<string>();
  const date = toLocalDate(value.getTime());
  const time = toLocalTime(value.getTime());

  function handleChange({ value: text, validity }: HTMLInputElement) {
    setTypedText(text);
    if (validity.valid)
      onChange(new Date(mode === "time" ? toInstant(date, text) : toInstant(text, time)));
  }

  return (
    <input
      required
      type={mode}
      lang={locale}
      aria-label={label}
      className="dev-date-time"
      {...(mode === "date" && { min: "2000-01-01", max: "2999-12-31" })}
      value={typedText ?? (mode === "time" ? time : date)}
      onChange={(event) => handleChange(event.target)}
      onBlur={() => setTypedText(undefined)}
    />
  );
}
