import type { PropsWithChildren } from "react";
import { ScrollView, View } from "react-native";

import { Button, Icon, Text, type ButtonProps } from "@/components/ui";
import type { LucideIcon } from "@/components/ui/icons";
import { mergeClasses } from "@/lib/classNames";

export interface StateViewProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  message?: string;
  isError?: boolean;
  /** The first is the main action. Falsy entries are left out. */
  actions?: (ButtonProps | false | undefined)[];
}

/** The layout of every empty state, error and notice. */
export function StateView({
  icon,
  title,
  message,
  isError,
  actions = [],
  children,
}: StateViewProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerClassName="grow items-center justify-center px-6 py-8"
    >
      <View className="w-full max-w-[300px] gap-6">
        <View
          className={mergeClasses(
            "size-20 items-center justify-center self-center rounded-full",
            isError ? "bg-error-tint" : "bg-accent-tint",
          )}
        >
          <Icon icon={icon} size={40} color={isError ? "error" : "accent"} />
        </View>
        <View className="gap-2">
          <Text
            role="heading"
            aria-level={2}
            size="xl"
            weight="bold"
            tone={isError ? "error" : "foreground"}
            className="text-center"
          >
            {title}
          </Text>
          {message !== undefined && (
            <Text tone="muted" className="text-center leading-6">
              {message}
            </Text>
          )}
        </View>
        {children}
        <View className="gap-2">
          {actions
            .filter((action) => !!action)
            .map((action, index) => (
              <Button
                key={action.label}
                variant={index === 0 ? "primary" : "outline"}
                {...action}
              />
            ))}
        </View>
      </View>
    </ScrollView>
  );
}
