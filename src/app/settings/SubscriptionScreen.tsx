import { useLingui } from "@lingui/react/macro";

import { BackHeader, GroupedScreen } from "@/components/layout";
import { BillingResultBanner } from "@/components/pro/BillingResultBanner";
import { ActionRow, Group, LinkRow, Row } from "@/components/ui";
import { ExternalLinkIcon, InfoIcon, RotateCcwIcon, SparklesIcon } from "@/components/ui/icons";
import { useApp, useIsPro, useNow, useRecords } from "@/hooks/useApp";
import { useBillingAction } from "@/hooks/useBillingAction";
import { useFormats } from "@/hooks/useLocale";
import type { ScreenProps } from "@/types/navigation";

export function SubscriptionScreen({ navigation }: ScreenProps<"Subscription">) {
  const { t } = useLingui();
  const { pro } = useApp();
  const { formatDate } = useFormats();
  const { isRunning, result, runAction } = useBillingAction();
  const entitlement = useRecords((records) => records.entitlement);
  const isPro = useIsPro();
  const now = useNow();

  function getStatusNote() {
    if (!isPro)
      return entitlement.isPro ? t`Go online so that the store can confirm Pro` : undefined;
    if (entitlement.expiresAt === null) return undefined;
    const date = formatDate(entitlement.expiresAt, now);
    return t`Current period ends: ${date}`;
  }

  return (
    <GroupedScreen header={<BackHeader title={t`Subscription`} />}>
      <Group>
        <Row
          icon={InfoIcon}
          title={isPro ? t`Pro is active` : t`You're on the free plan`}
          note={getStatusNote()}
        />
      </Group>
      <Group>
        {isPro ? (
          <LinkRow
            icon={ExternalLinkIcon}
            title={t`Manage subscription`}
            onPress={() => runAction(pro.manageSubscription)}
          />
        ) : (
          <LinkRow
            icon={SparklesIcon}
            tone="accent"
            title={t`See Pro plans`}
            onPress={() => navigation.navigate("Paywall")}
          />
        )}
        <ActionRow
          icon={RotateCcwIcon}
          title={t`Restore purchases`}
          disabled={isRunning}
          onPress={() => runAction(pro.restorePurchases)}
        />
      </Group>
      <BillingResultBanner result={result} />
    </GroupedScreen>
  );
}
