import { useNavigation } from "@react-navigation/native";

import { useIsPro } from "./useApp";

/** Returns a function that runs a Pro-only change, or opens the Paywall for a free user. */
export function useProGate() {
  const navigation = useNavigation();
  const isPro = useIsPro();
  return (applyChange: () => void) => (isPro ? applyChange() : navigation.navigate("Paywall"));
}
