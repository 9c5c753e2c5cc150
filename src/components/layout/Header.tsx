import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { BAR_FONT_SCALE, Button, IconButton, Text } from "@/components/ui";
import { ArrowLeftIcon, XIcon } from "@/components/ui/icons";

interface HeaderProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Header({ title, leading, trailing }: HeaderProps) {
  return (
    <View className="min-h-16 flex-row items-center gap-1 border-b border-line px-2">
      <View className="min-w-12">{leading}</View>
      <Text
        role="heading"
        size="lg"
        weight="bold"
        maxFontSizeMultiplier={BAR_FONT_SCALE}
        className="flex-1 text-center"
      >
        {title}
      </Text>
      <View className="min-w-12">{trailing}</View>
    </View>
  );
}

/** For a pushed screen. */
export function BackHeader({ title }: { title: string }) {
  const { t } = useLingui();
  const { goBack } = useNavigation();
  return (
    <Header
      title={title}
      leading={<IconButton icon={ArrowLeftIcon} label={t`Back`} onPress={goBack} />}
    />
  );
}

/** For a modal screen that edits nothing. */
export function CloseHeader({ title }: { title: string }) {
  const { t } = useLingui();
  const { goBack } = useNavigation();
  return (
    <Header
      title={title}
      trailing={<IconButton icon={XIcon} label={t`Close`} onPress={goBack} />}
    />
  );
}

interface EditorHeaderProps {
  title: string;
  onCancel(): void;
  onSave(): void;
}

export function EditorHeader({ title, onCancel, onSave }: EditorHeaderProps) {
  const { t } = useLingui();
  return (
    <Header
      title={title}
      leading={
        <Button
          isInBar
          variant="ghost"
          className="min-w-[72px]"
          label={t`Cancel`}
          onPress={onCancel}
        />
      }
      trailing={<Button isInBar className="mr-2 min-w-16" label={t`Save`} onPress={onSave} />}
    />
  );
}
