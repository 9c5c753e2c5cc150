import { useLingui } from "@lingui/react/macro";
import { useMemo } from "react";

import { Banner } from "@/components/ui";
import { ROUTE_IDS } from "@/constants/routes";
import { useNow } from "@/hooks/useApp";
import { useFormats } from "@/hooks/useLocale";
import { useRoutines } from "@/hooks/useRoutines";
import { getAccessReturn, getActiveRoutines, getAllowedRoutes } from "@/lib/routines";

import { ROUTINE_ICONS } from "./routineIcons";

/** Names every active routine and says when access returns. Renders nothing if none is active. */
export function RoutineBanner() {
  const { t } = useLingui();
  const { formatDateTime } = useFormats();
  const now = useNow();
  const routines = useRoutines();
  const { firstAt, lastAt } = useMemo(() => getAccessReturn(routines, now), [routines, now]);
  const activeRoutines = getActiveRoutines(routines, now);
  if (activeRoutines.length === 0) return null;

  function describeReturn(): string {
    if (getAllowedRoutes(routines, now).length === ROUTE_IDS.length)
      return t`Every purpose stays open.`;
    if (firstAt === undefined) return t`Access returns when you change your routines in Limits.`;
    const firstTime = formatDateTime(firstAt, now);
    if (lastAt === firstAt) return t`Access returns: ${firstTime}`;
    const firstLine = t`Some purposes return: ${firstTime}`;
    if (lastAt === undefined) return firstLine;
    const lastTime = formatDateTime(lastAt, now);
    return [firstLine, t`The rest return: ${lastTime}`].join("\n");
  }

  const routineNames = activeRoutines.map((routine) => routine.name).join(", ");
  const type = activeRoutines.some((routine) => routine.type === "sleep") ? "sleep" : "focus";
  return (
    <Banner
      icon={ROUTINE_ICONS[type]}
      title={t`Routine on: ${routineNames}`}
      message={describeReturn()}
    />
  );
}
