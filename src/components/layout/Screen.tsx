import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { StorageBanner } from "./StorageBanner";

interface ScreenProps extends PropsWithChildren {
  header: ReactNode;
}

export function Screen({ header, children }: ScreenProps) {
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: useSafeAreaInsets().top }}>
      {header}
      <StorageBanner />
      {children}
    </View>
  );
}

/** Keeps content clear of the home indicator. */
export function BottomInset() {
  return <View style={{ height: useSafeAreaInsets().bottom }} />;
}

/** A screen of groups or fields, which scrolls the focused field clear of the keyboard. */
export function GroupedScreen({ header, children }: ScreenProps) {
  return (
    <Screen header={header}>
      <View className="flex-1 bg-grouped">
        <KeyboardAwareScrollView bottomOffset={48} keyboardShouldPersistTaps="handled">
          <View className="gap-6 p-4">{children}</View>
          <BottomInset />
        </KeyboardAwareScrollView>
      </View>
    </Screen>
  );
}
