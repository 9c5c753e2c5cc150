import type { PropsWithChildren } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

/** Fills its parent, less the part that the keyboard covers. */
export function KeyboardInset({ children }: PropsWithChildren) {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
