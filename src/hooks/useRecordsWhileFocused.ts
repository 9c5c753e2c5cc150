import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";

import type { Records } from "@/types/records";

import { useApp } from "./useApp";

const skipSubscription = () => () => {};

/** Like `useRecords`, but a change does not redraw a screen that another one covers. */
export function useRecordsWhileFocused<Selected>(selector: (records: Records) => Selected) {
  const { state } = useApp().records;
  const subscribe = useIsFocused() ? state.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => selector(state.getState()));
}
