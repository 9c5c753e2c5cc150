import { useLingui } from "@lingui/react/macro";
import { useIsFocused } from "@react-navigation/native";
import type { PropsWithChildren } from "react";
import { Modal, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button, type ButtonProps } from "./Button";
import { FadeIn } from "./FadeIn";
import { KeyboardInset } from "./KeyboardInset";
import { Text } from "./Text";

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  actions: ButtonProps[];
  cancelLabel?: string;
  onCancel(): void;
}

/** Shown while it is mounted, except under another screen, such as a tapped reminder's sheet. */
export function Dialog({ title, message, actions, cancelLabel, onCancel, children }: DialogProps) {
  const { t } = useLingui();
  const { top, bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    // Not animated natively: iOS cannot present a screen while a modal is still fading out.
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      <View className="flex-1 bg-scrim">
        <KeyboardInset>
          <View
            className="flex-1 justify-center p-4"
            style={{ marginTop: top, marginBottom: bottom }}
          >
            <FadeIn>
              <View className="w-full max-w-80 shrink self-center rounded-2xl bg-card">
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  alwaysBounceVertical={false}
                  contentContainerClassName="gap-4 p-5"
                >
                  <View className="gap-2">
                    <Text role="heading" size="lg" weight="bold" className="text-center">
                      {title}
                    </Text>
                    {message !== undefined && (
                      <Text size="sm" tone="muted" className="text-center">
                        {message}
                      </Text>
                    )}
                  </View>
                  {children}
                  <View className="-mb-2 gap-2">
                    {actions.map((action) => (
                      <Button key={action.label} {...action} />
                    ))}
                    <Button variant="ghost" label={cancelLabel ?? t`Cancel`} onPress={onCancel} />
                  </View>
                </ScrollView>
              </View>
            </FadeIn>
          </View>
        </KeyboardInset>
      </View>
    </Modal>
  );
}
