import { useLingui } from "@lingui/react/macro";

import { Group, Row } from "@/components/ui";
import { EyeOffIcon, MessageCircleIcon, TimerIcon } from "@/components/ui/icons";

export function ProBenefits() {
  const { t } = useLingui();
  return (
    <Group footnote={t`Search, timed browsing, feed blocking, limits and app blocking are free.`}>
      <Row
        icon={MessageCircleIcon}
        title={t`Messages, Notifications, Post and Profile`}
        note={t`Where the platform's website offers them`}
      />
      <Row
        icon={EyeOffIcon}
        title={t`Custom feed hiding`}
        note={t`Choose what is hidden on each platform`}
      />
      <Row
        icon={TimerIcon}
        title={t`Timer presets and routine purposes`}
        note={t`Your usual lengths, and what each routine allows`}
      />
    </Group>
  );
}
