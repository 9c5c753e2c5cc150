import { Pressable, type PressableProps } from "react-native";

import { mergeClasses } from "@/lib/classNames";

/** The base of every control: a 48-point target that dims when pressed or disabled. */
export function Touchable({ className, ...props }: PressableProps) {
  return (
    <Pressable
      role="button"
      className={mergeClasses(
        "min-h-12 min-w-12 justify-center active:opacity-70",
        props.disabled && "opacity-50",
        className,
      )}
      {...props}
    />
  );
}
