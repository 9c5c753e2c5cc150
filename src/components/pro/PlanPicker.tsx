import { useLingui } from "@lingui/react/macro";
import { useEffect, useState } from "react";
import { View } from "react-native";

import { Skeleton } from "@/components/placeholders/Skeleton";
import { Banner, Button, ChoiceRow, Group } from "@/components/ui";
import { useApp } from "@/hooks/useApp";
import type { Plan } from "@/services/billing";

export function PlanPicker({ isBusy, onBuy }: { isBusy: boolean; onBuy(productId: string): void }) {
  const { t } = useLingui();
  const { pro } = useApp();
  const [plans, setPlans] = useState<Plan[] | "loading" | "failed">("loading");
  const [productId, setProductId] = useState<string>();

  useEffect(() => {
    if (plans === "loading") pro.loadPlans().then(setPlans, () => setPlans("failed"));
  }, [plans, pro]);

  if (plans === "loading") return <Skeleton label={t`Loading plans`} blockCount={2} />;
  if (plans === "failed") {
    return (
      <Banner
        isError
        message={t`Store unavailable, try later`}
        action={{ label: t`Retry`, onPress: () => setPlans("loading") }}
      />
    );
  }

  const selectedId = productId ?? plans[0]?.productId;
  return (
    <View className="gap-3">
      <Group role="radiogroup">
        {plans.map(({ productId: id, period, price }) => (
          <ChoiceRow
            key={id}
            title={period === "month" ? t`${price} a month` : t`${price} a year`}
            detail={period === "month" ? t`Monthly` : t`Yearly`}
            isSelected={id === selectedId}
            onPress={() => setProductId(id)}
          />
        ))}
      </Group>
      {selectedId !== undefined && (
        <Button label={t`Buy`} disabled={isBusy} onPress={() => onBuy(selectedId)} />
      )}
    </View>
  );
}
