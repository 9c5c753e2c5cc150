import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BottomInset } from "@/components/layout";
import { PlatformGlyph } from "@/components/platforms/PlatformGlyph";
import {
  BAR_FONT_SCALE,
  Button,
  FadeIn,
  KeyboardInset,
  TouchBlocker,
  Text,
  type ButtonProps,
} from "@/components/ui";
import type { Platform } from "@/types/platform";

interface SheetFrameProps extends PropsWithChildren {
  platform: Platform;
  title: string;
  /** Stays above the keyboard. */
  action?: ButtonProps;
}

export function SheetFrame({ platform, title, action, children }: SheetFrameProps) {
  const { t } = useLingui();
  const { goBack } = useNavigation();
  const { top } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  return (
    <View className="flex-1 bg-scrim" onAccessibilityEscape={goBack}>
      <KeyboardInset>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          className="grow"
          style={{ minHeight: top + 8 }}
          onPress={goBack}
        />
        <FadeIn riseDistance={160}>
          <View
            testID="purpose-sheet"
            className="shrink rounded-t-2xl border-t border-line bg-grouped"
          >
            <View className="flex-row items-center gap-3 p-4">
              <PlatformGlyph platform={platform} size={40} />
              <Text
                role="heading"
                size="lg"
                weight="bold"
                maxFontSizeMultiplier={BAR_FONT_SCALE}
                className="flex-1"
              >
                {title}
              </Text>
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerClassName="gap-4 px-4"
            >
              {children}
            </ScrollView>
            <View className="px-4 pb-1 pt-3">
              {action && <Button {...action} />}
              <Button variant="ghost" label={t`Not now`} onPress={goBack} />
            </View>
            {!isKeyboardVisible && <BottomInset />}
          </View>
        </FadeIn>
      </KeyboardInset>
      <TouchBlocker />
    </View>
  );
}
