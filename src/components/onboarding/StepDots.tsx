import { useLingui } from "@lingui/react/macro";
import { View } from "react-native";

import { mergeClasses } from "@/lib/classNames";

export function StepDots({ stepIndex, stepCount }: { stepIndex: number; stepCount: number }) {
  const { t } = useLingui();
  const stepNumber = stepIndex + 1;
  return (
    <View
      accessible
      role="img"
      aria-label={t`Step ${stepNumber} of ${stepCount}`}
      className="flex-row justify-center gap-2"
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={mergeClasses(
            "h-1.5 rounded-full",
            index === stepIndex ? "w-5 bg-accent" : "w-1.5 bg-accent-track",
          )}
        />
      ))}
    </View>
  );
}
