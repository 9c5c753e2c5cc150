import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";

/** Asks before an editor with unsaved input closes, by its button or by the phone's Back. */
export function useLeaveGuard(hasUnsavedInput: boolean) {
  const navigation = useNavigation();
  const [phase, setPhase] = useState<"editing" | "confirming" | "leaving">("editing");

  usePreventRemove(hasUnsavedInput && phase !== "leaving", () => setPhase("confirming"));
  useEffect(() => {
    if (phase === "leaving") navigation.goBack();
  }, [navigation, phase]);

  return {
    isConfirming: phase === "confirming",
    keepEditing: () => setPhase("editing"),
    leaveScreen: () => setPhase("leaving"),
  };
}
