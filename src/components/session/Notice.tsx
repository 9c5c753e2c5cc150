import { useEffect } from "react";
import { KeyboardController } from "react-native-keyboard-controller";

import { StateView, type StateViewProps } from "@/components/placeholders/StateView";
import { useAnnouncement } from "@/hooks/useAnnouncement";

/** A state view that interrupts the page. */
export function Notice(props: StateViewProps) {
  useAnnouncement(props.title);
  // React Native's own `Keyboard.dismiss` does not reach a field inside the web view.
  useEffect(() => void KeyboardController.dismiss(), []);
  return <StateView {...props} />;
}
