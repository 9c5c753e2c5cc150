import { View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { mergeClasses } from "@/lib/classNames";

import { Button, type ButtonProps } from "./Button";
import { Icon } from "./Icon";
import { CircleAlertIcon, InfoIcon, type LucideIcon } from "./icons";
import { Text } from "./Text";

interface BannerProps {
  title?: string;
  message: string;
  icon?: LucideIcon;
  isError?: boolean;
  action?: Pick<ButtonProps, "label" | "onPress">;
  className?: string;
}

export function Banner({ title, message, icon, isError, action, className }: BannerProps) {
  useAnnouncement(isError ? message : undefined);
  return (
    <View
      role={isError ? "alert" : undefined}
      className={mergeClasses(
        "flex-row gap-3 rounded-xl border p-4",
        isError ? "border-error bg-error-tint" : "border-accent-track bg-accent-tint",
        className,
      )}
    >
      <Icon
        icon={icon ?? (isError ? CircleAlertIcon : InfoIcon)}
        color={isError ? "error" : "accent"}
      />
      <View className="flex-1 gap-1">
        {title !== undefined && (
          <Text size="sm" weight="semibold">
            {title}
          </Text>
        )}
        <Text size="sm">{message}</Text>
        {action && <Button variant="ghost" className="-mx-4 -mb-3 self-start" {...action} />}
      </View>
    </View>
  );
}
