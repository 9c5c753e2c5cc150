import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform, View } from "react-native";

import { Text, Touchable } from "@/components/ui";
import type { DateTimeInputProps } from "@/services/dateTimeInput";

/** iOS has an inline picker. Android has only a dialog, which a field-like button opens. */
export function DateTimeInput({
  mode,
  label,
  value,
  displayValue,
  locale,
  is24Hour,
  onChange,
}: DateTimeInputProps) {
  const onValueChange = (_event: unknown, date: Date) => onChange(date);

  if (Platform.OS === "ios") {
    return (
      <View className="min-h-12 items-start justify-center">
        <DateTimePicker
          accessibilityLabel={label}
          display="compact"
          mode={mode}
          value={value}
          locale={locale}
          onValueChange={onValueChange}
        />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${label}, ${displayValue}`}
      className="min-w-32 rounded-md border border-edge bg-page px-3"
      onPress={() => DateTimePickerAndroid.open({ mode, value, is24Hour, onValueChange })}
    >
      <Text>{displayValue}</Text>
    </Touchable>
  );
}
