import { useFormats } from "@/hooks/useLocale";
import { toggleItem } from "@/lib/list";

import { Chip, ChipGroup } from "./Chip";
import type { FormFieldProps } from "./FormField";

interface WeekdayChipsProps extends FormFieldProps {
  value: number[];
  onChange(days: number[]): void;
}

export function WeekdayChips({ value, onChange, ...field }: WeekdayChipsProps) {
  const { weekdays, formatWeekday } = useFormats();
  return (
    <ChipGroup role="group" {...field}>
      {weekdays.map((day) => (
        <Chip
          key={day}
          role="checkbox"
          label={formatWeekday(day, "short")}
          fullLabel={formatWeekday(day, "long")}
          isSelected={value.includes(day)}
          onPress={() => onChange(toggleItem(value, day).sort())}
        />
      ))}
    </ChipGroup>
  );
}
