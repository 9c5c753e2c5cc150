import { useLingui } from "@lingui/react/macro";
import { View } from "react-native";

import { ProBadge } from "@/components/pro/ProBadge";
import { Badge, Icon, playChoiceHaptic, Row, Touchable } from "@/components/ui";
import { getPurposeName } from "@/i18n/messages";
import { mergeClasses } from "@/lib/classNames";
import type { RouteAccess } from "@/lib/routeAccess";
import type { Route } from "@/types/platform";

import { PURPOSE_ICONS } from "./purposeIcons";

function RouteTags({ route }: { route: Route }) {
  const { t } = useLingui();
  if (route.status === "unavailable") return <Badge tone="muted" label={t`Unavailable`} />;
  return (
    <View className="flex-row gap-1">
      {route.status === "beta" && <Badge tone="warning" label={t`Beta`} />}
      {route.tier === "pro" ? <ProBadge /> : <Badge tone="success" label={t`Free`} />}
    </View>
  );
}

interface PurposeRowProps {
  route: Route;
  access: RouteAccess;
  isSelected: boolean;
  onPress(): void;
}

export function PurposeRow({ route, access, isSelected, onPress }: PurposeRowProps) {
  const { t, i18n } = useLingui();
  const isDisabled = access === "unavailable" || access === "limit-reached";
  const noteId = route.unavailableReason ?? route.description;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      // Not dimmed when disabled, because the reason must stay readable.
      className={mergeClasses("opacity-100", isSelected ? "bg-accent-tint" : "bg-card")}
      onPress={() => {
        playChoiceHaptic();
        onPress();
      }}
    >
      <Row
        leading={<Icon icon={PURPOSE_ICONS[route.id]} color={isSelected ? "accent" : "muted"} />}
        title={getPurposeName(route.id)}
        tone={isDisabled ? "muted" : "foreground"}
        note={access === "limit-reached" ? t`Daily limit reached` : noteId && i18n._(noteId)}
        detail={<RouteTags route={route} />}
      />
    </Touchable>
  );
}
