import { useEffect, useState } from "react";
import { View } from "react-native";

const DOUBLE_TAP_MS = 300;

/** Briefly covers its parent after mounting, so that a tap meant for the previous view is dropped. */
export function TouchBlocker() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  // Without `collapsable`, a view that draws nothing is left out of the native tree.
  return isActive ? <View collapsable={false} className="absolute inset-0" /> : null;
}
