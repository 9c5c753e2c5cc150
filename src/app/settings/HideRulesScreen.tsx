import { useLingui } from "@lingui/react/macro";

import { BackHeader, GroupedScreen } from "@/components/layout";
import { ProBadge } from "@/components/pro/ProBadge";
import { Group, SwitchRow } from "@/components/ui";
import { useNow } from "@/hooks/useApp";
import { useFeedHiding } from "@/hooks/useFeedHiding";
import { useFormats } from "@/hooks/useLocale";
import { getDefaultHideRules } from "@/lib/guardScript";
import { toInstant } from "@/lib/localTime";
import { getPlatform } from "@/platforms";
import type { ScreenProps } from "@/types/navigation";

export function HideRulesScreen({ route }: ScreenProps<"HideRules">) {
  const { t, i18n } = useLingui();
  const platform = getPlatform(route.params.platformId);
  const { ruleIds, toggleRule } = useFeedHiding(platform);
  const date = useFormats().formatDate(toInstant(platform.rulesDate, "12:00"), useNow());

  return (
    <GroupedScreen header={<BackHeader title={platform.name} />}>
      <Group
        title={t`Hidden on this site`}
        badge={<ProBadge />}
        footnote={t`Rules last revised: ${date}`}
      >
        {getDefaultHideRules(platform).map(({ id, name }) => (
          <SwitchRow
            key={id}
            title={i18n._(name)}
            value={ruleIds.includes(id)}
            onChange={() => toggleRule(id)}
          />
        ))}
      </Group>
    </GroupedScreen>
  );
}
