export interface DateTimeInputProps {
  mode: "time" | "date";
  /** The accessible name. */
  label: string;
  value: Date;
  /** `value` in the app's language, for systems whose picker has no inline form. */
  displayValue: string;
  locale: string;
  is24Hour: boolean;
  onChange(value: Date): void;
}
