import { useLingui } from "@lingui/react/macro";
import { randomUUID } from "expo-crypto";
import { View } from "react-native";

import { EditorScreen } from "@/components/layout";
import { AllowedPurposes } from "@/components/routines/AllowedPurposes";
import { ROUTINE_ICONS } from "@/components/routines/routineIcons";
import {
  Chip,
  ChipGroup,
  DateTimeField,
  FieldError,
  Text,
  TextField,
  WeekdayChips,
} from "@/components/ui";
import { WEEKDAYS } from "@/constants/time";
import { useApp } from "@/hooks/useApp";
import { useEditorForm } from "@/hooks/useEditorForm";
import { getNameError } from "@/i18n/messages";
import { DEFAULT_ALLOWED_ROUTES } from "@/lib/routines";
import type { ScreenProps } from "@/types/navigation";
import type { Routine } from "@/types/records";

const DEFAULT_HOURS = {
  focus: { start: "09:00", end: "17:00" },
  sleep: { start: "23:00", end: "07:00" },
};

function createRoutine(): Routine {
  return {
    id: randomUUID(),
    name: "",
    type: "focus",
    days: WEEKDAYS,
    ...DEFAULT_HOURS.focus,
    allowedRoutes: DEFAULT_ALLOWED_ROUTES.focus,
    enabled: true,
  };
}

export function RoutineEditorScreen({ route }: ScreenProps<"RoutineEditor">) {
  const { t } = useLingui();
  const { records } = useApp();
  const { values, hasSubmitted, isChanged, updateValues, markSubmitted } = useEditorForm(
    () => records.state.getState().routines[route.params?.routineId ?? ""] ?? createRoutine(),
  );
  const name = values.name.trim();
  const nameError = getNameError(name);
  const daysError = values.days.length === 0 ? t`Choose at least one day.` : undefined;
  const hoursError =
    values.start === values.end ? t`The start and the end must differ.` : undefined;

  function changeType(type: Routine["type"]) {
    if (type === values.type) return;
    const { start, end } = DEFAULT_HOURS[values.type];
    const hasDefaultHours = values.start === start && values.end === end;
    updateValues({
      type,
      allowedRoutes: DEFAULT_ALLOWED_ROUTES[type],
      ...(hasDefaultHours && DEFAULT_HOURS[type]),
    });
  }

  function handleSave() {
    markSubmitted();
    if (nameError || daysError || hoursError) return false;
    records.putItem("routines", { ...values, name });
    return true;
  }

  const deletion = route.params && {
    title: t`Delete routine`,
    question: t`Delete this routine?`,
    onDelete: () => records.removeItem("routines", values.id),
  };

  const typeLabels = { focus: t`Focus`, sleep: t`Sleep` };
  return (
    <EditorScreen title={t`Routine`} isChanged={isChanged} deletion={deletion} onSave={handleSave}>
      <TextField
        label={t`Name`}
        placeholder={t`Work, Bedtime…`}
        value={values.name}
        error={hasSubmitted ? nameError : undefined}
        onChangeText={(text) => updateValues({ name: text })}
      />
      <ChipGroup label={t`Type`}>
        {(["focus", "sleep"] as const).map((type) => (
          <Chip
            key={type}
            icon={ROUTINE_ICONS[type]}
            label={typeLabels[type]}
            isSelected={type === values.type}
            onPress={() => changeType(type)}
          />
        ))}
      </ChipGroup>
      <WeekdayChips
        label={t`Days`}
        error={daysError}
        value={values.days}
        onChange={(days) => updateValues({ days })}
      />
      <View className="gap-2">
        <View className="flex-row flex-wrap gap-4">
          <DateTimeField
            mode="time"
            label={t`Starts`}
            value={values.start}
            onChange={(start) => updateValues({ start })}
          />
          <DateTimeField
            mode="time"
            label={t`Ends`}
            value={values.end}
            onChange={(end) => updateValues({ end })}
          />
        </View>
        <FieldError message={hoursError} />
        {values.end < values.start && (
          <Text size="sm" tone="muted">{t`It ends on the following day.`}</Text>
        )}
      </View>
      <AllowedPurposes
        value={values.allowedRoutes}
        onChange={(allowedRoutes) => updateValues({ allowedRoutes })}
      />
    </EditorScreen>
  );
}
