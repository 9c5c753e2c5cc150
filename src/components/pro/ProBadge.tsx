import { useLingui } from "@lingui/react/macro";

import { Badge } from "@/components/ui";

export function ProBadge() {
  const { t } = useLingui();
  return <Badge tone="accent" label={t`Pro`} />;
}
