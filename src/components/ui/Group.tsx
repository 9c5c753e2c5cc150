import { Children, isValidElement, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/lib/classNames";

import { Text } from "./Text";

interface GroupProps extends PropsWithChildren {
  title?: string;
  /** Shown beside the title. */
  badge?: ReactNode;
  footnote?: string;
  role?: "radiogroup";
}

/** A card of rows, with a line between each two. */
export function Group({ title, badge, footnote, role, children }: GroupProps) {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <View className="flex-row items-center gap-2 px-1">
          <Text
            role="heading"
            aria-level={2}
            size="sm"
            weight="semibold"
            tone="muted"
            className="shrink"
          >
            {title}
          </Text>
          {badge}
        </View>
      )}
      <View role={role} className="overflow-hidden rounded-xl border border-line bg-card">
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <View key={row.key} className={mergeClasses("border-line", index > 0 && "border-t")}>
              {row}
            </View>
          ))}
      </View>
      {footnote !== undefined && (
        <Text size="sm" tone="muted" className="px-1">
          {footnote}
        </Text>
      )}
    </View>
  );
}
