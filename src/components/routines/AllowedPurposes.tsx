import { useLingui } from "@lingui/react/macro";

import { ProBadge } from "@/components/pro/ProBadge";
import { PURPOSE_ICONS } from "@/components/purpose/purposeIcons";
import { ChoiceRow, Group } from "@/components/ui";
import { ROUTE_IDS } from "@/constants/routes";
import { useProGate } from "@/hooks/useProGate";
import { getPurposeName } from "@/i18n/messages";
import { toggleItem } from "@/lib/list";
import type { RouteId } from "@/types/platform";

export function AllowedPurposes({
  value,
  onChange,
}: {
  value: RouteId[];
  onChange(routeIds: RouteId[]): void;
}) {
  const { t } = useLingui();
  const runIfPro = useProGate();
  return (
    <Group
      title={t`Allowed purposes`}
      badge={<ProBadge />}
      footnote={t`Only the checked purposes are offered while this routine is on.`}
    >
      {ROUTE_IDS.map((routeId) => (
        <ChoiceRow
          key={routeId}
          role="checkbox"
          icon={PURPOSE_ICONS[routeId]}
          title={getPurposeName(routeId)}
          isSelected={value.includes(routeId)}
          onPress={() => runIfPro(() => onChange(toggleItem(value, routeId)))}
        />
      ))}
    </Group>
  );
}
