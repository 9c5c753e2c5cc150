import { useLingui } from "@lingui/react/macro";
import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { View } from "react-native";

import { CloseHeader, GroupedScreen } from "@/components/layout";
import { BillingResultBanner } from "@/components/pro/BillingResultBanner";
import { PlanPicker } from "@/components/pro/PlanPicker";
import { ProBenefits } from "@/components/pro/ProBenefits";
import { Banner, Button, Logo, playSuccessHaptic, Text } from "@/components/ui";
import { useApp, useIsPro } from "@/hooks/useApp";
import { useBillingAction } from "@/hooks/useBillingAction";
import type { ScreenProps } from "@/types/navigation";

export function PaywallScreen({ navigation, route }: ScreenProps<"Paywall">) {
  const { t } = useLingui();
  const { pro } = useApp();
  const { isRunning, result, runAction } = useBillingAction();
  const isPro = useIsPro();
  const isFocused = useIsFocused();

  // However Pro arrives (Buy, Restore, an approved pending purchase), there is nothing left to sell.
  useEffect(() => {
    if (!isPro || !isFocused) return;
    playSuccessHaptic();
    navigation.goBack();
  }, [isFocused, isPro, navigation]);

  return (
    <GroupedScreen header={<CloseHeader title={t`Errand Pro`} />}>
      {route.params?.hasLapsed && (
        <Banner message={t`Pro is no longer active, so that session has ended.`} />
      )}
      <View className="flex-row items-center gap-4">
        <Logo size={56} />
        <Text
          role="heading"
          aria-level={2}
          size="xl"
          weight="bold"
          className="flex-1"
        >{t`Stay in touch, still without the feed`}</Text>
      </View>
      <ProBenefits />
      <View className="gap-2">
        <PlanPicker
          isBusy={isRunning}
          onBuy={(productId) => runAction(() => pro.buyPlan(productId))}
        />
        <BillingResultBanner result={result} />
        <Button
          variant="ghost"
          label={t`Restore purchases`}
          disabled={isRunning}
          onPress={() => runAction(pro.restorePurchases)}
        />
        <Text size="xs" tone="muted" className="text-center">
          {t`Your store account is charged the price shown. The subscription renews automatically each period unless you cancel in your store account at least 24 hours before it ends.`}
        </Text>
        <View className="flex-row flex-wrap justify-center">
          <Button
            isInBar
            variant="ghost"
            label={t`Privacy Policy`}
            onPress={() => navigation.navigate("Legal", { document: "privacy" })}
          />
          <Button
            isInBar
            variant="ghost"
            label={t`Terms of Use`}
            onPress={() => navigation.navigate("Legal", { document: "terms" })}
          />
        </View>
      </View>
    </GroupedScreen>
  );
}
