import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import { useDeferredValue } from "react";

import { ActionRow, Group, SwitchRow } from "@/components/ui";
import { PlusIcon } from "@/components/ui/icons";
import { useApp } from "@/hooks/useApp";
import { useFormats } from "@/hooks/useLocale";
import { useRoutines } from "@/hooks/useRoutines";

import { ROUTINE_ICONS } from "./routineIcons";

const FIRST_RENDER_ROW_COUNT = 8;

export function RoutineList() {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { records } = useApp();
  const { formatTime, formatWeekdays } = useFormats();
  // Rows below the first screenful follow in a second render.
  const rowCount = useDeferredValue(Infinity, FIRST_RENDER_ROW_COUNT);

  return (
    <Group
      title={t`Routines`}
      footnote={t`A routine closes some or all purposes at set times, such as work or night.`}
    >
      {useRoutines()
        .slice(0, rowCount)
        .map((routine) => (
          <SwitchRow
            key={routine.id}
            icon={ROUTINE_ICONS[routine.type]}
            title={routine.name}
            note={`${formatTime(routine.start)} – ${formatTime(routine.end)}\n${formatWeekdays(routine.days)}`}
            value={routine.enabled}
            onChange={(enabled) => records.putItem("routines", { ...routine, enabled })}
            onPress={() => navigation.navigate("RoutineEditor", { routineId: routine.id })}
          />
        ))}
      <ActionRow
        icon={PlusIcon}
        tone="accent"
        title={t`Add routine`}
        onPress={() => navigation.navigate("RoutineEditor")}
      />
    </Group>
  );
}
