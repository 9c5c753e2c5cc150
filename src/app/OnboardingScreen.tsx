import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { BlockingSection } from "@/components/blocking/BlockingSection";
import { BackHeader, BottomInset, Header, Screen } from "@/components/layout";
import {
  NoFeedIllustration,
  PurposeIllustration,
  TimerIllustration,
} from "@/components/onboarding/Illustrations";
import { PlatformChecklist } from "@/components/onboarding/PlatformChecklist";
import { StepDots } from "@/components/onboarding/StepDots";
import { LanguageList } from "@/components/settings/LanguageList";
import { Button, Text } from "@/components/ui";
import { APP_NAME } from "@/constants/app";
import { useApp } from "@/hooks/useApp";
import type { ScreenProps } from "@/types/navigation";

interface Step {
  title: string;
  message: string;
  illustration?: ReactNode;
  form?: ReactNode;
}

function useSteps(): Step[] {
  const { t } = useLingui();
  return [
    {
      illustration: <PurposeIllustration />,
      title: t`Go in for one thing`,
      message: t`Choose what you need before a social site opens. Errand takes you straight there.`,
    },
    {
      illustration: <NoFeedIllustration />,
      title: t`Never land in a feed`,
      message: t`Recommendations, Reels and Shorts stay out of sight. Posts, people and search stay within reach.`,
    },
    {
      illustration: <TimerIllustration />,
      title: t`Come back out`,
      message: t`Every visit has a timer. Errand has no account and collects no data.`,
    },
    {
      title: t`Choose your language`,
      message: t`You can change this later in Settings.`,
      form: <LanguageList />,
    },
    {
      title: t`Which sites do you use?`,
      message: t`You sign in on each site's own page. Errand never sees your passwords.`,
      form: <PlatformChecklist />,
    },
    {
      title: t`Block the official apps?`,
      message: t`This is optional and free. It keeps habit from opening a feed. You can also set it up later in Limits.`,
      form: <BlockingSection />,
    },
  ];
}

export function OnboardingScreen({ navigation, route }: ScreenProps<"Onboarding">) {
  const { t } = useLingui();
  const { records } = useApp();
  const steps = useSteps();
  const stepIndex = route.params?.stepIndex ?? 0;
  const step = steps[stepIndex];
  if (!step) return null;

  return (
    <Screen
      header={stepIndex === 0 ? <Header title={APP_NAME} /> : <BackHeader title={APP_NAME} />}
    >
      <ScrollView className="bg-grouped" contentContainerClassName="grow px-4 py-6">
        <View className={step.illustration ? "grow justify-center gap-10" : "gap-6"}>
          {step.illustration}
          <View className="gap-2 px-4">
            <Text role="heading" aria-level={2} size="2xl" weight="bold" className="text-center">
              {step.title}
            </Text>
            <Text tone="muted" className="text-center leading-6">
              {step.message}
            </Text>
          </View>
          {step.form}
        </View>
      </ScrollView>
      <View className="gap-4 border-t border-line p-4">
        <StepDots stepIndex={stepIndex} stepCount={steps.length} />
        {stepIndex < steps.length - 1 ? (
          <Button
            label={t`Continue`}
            onPress={() => navigation.push("Onboarding", { stepIndex: stepIndex + 1 })}
          />
        ) : (
          <Button label={t`Finish`} onPress={() => records.updateSettings({ onboarded: true })} />
        )}
      </View>
      <BottomInset />
    </Screen>
  );
}
