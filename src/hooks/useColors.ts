import { useColorScheme } from "react-native";

import { COLORS } from "@/constants/colors";

/** For props that take a colour value instead of a class. */
export function useColors() {
  return COLORS[useColorScheme() === "dark" ? "dark" : "light"];
}
