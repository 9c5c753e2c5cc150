import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";

import { BackHeader, GroupedScreen } from "@/components/layout";
import { PlatformGlyph } from "@/components/platforms/PlatformGlyph";
import { ProBadge } from "@/components/pro/ProBadge";
import { Banner, Group, SwitchRow } from "@/components/ui";
import { useEnabledPlatforms } from "@/hooks/useEnabledPlatforms";
import { useFeedHiding } from "@/hooks/useFeedHiding";
import { getDefaultHideRules } from "@/lib/guardScript";
import { PLATFORMS } from "@/platforms";
import type { Platform } from "@/types/platform";

function PlatformHidingRow({ platform }: { platform: Platform }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { ruleIds, setHideFeeds } = useFeedHiding(platform);
  const hiddenCount = ruleIds.length;
  const ruleCount = getDefaultHideRules(platform).length;
  return (
    <SwitchRow
      leading={<PlatformGlyph platform={platform} />}
      title={platform.name}
      note={t`${hiddenCount} of ${ruleCount} hidden`}
      value={hiddenCount > 0}
      onChange={setHideFeeds}
      onPress={() => navigation.navigate("HideRules", { platformId: platform.id })}
    />
  );
}

export function FeedHidingScreen() {
  const { t } = useLingui();
  const enabledFirst = new Set([...useEnabledPlatforms(), ...PLATFORMS]);
  return (
    <GroupedScreen header={<BackHeader title={t`Feed hiding`} />}>
      <Banner
        message={t`These switches hide the tabs and suggestions that lead to feeds. The feeds themselves always stay blocked.`}
      />
      <Group title={t`Customize`} badge={<ProBadge />}>
        {[...enabledFirst].map((platform) => (
          <PlatformHidingRow key={platform.id} platform={platform} />
        ))}
      </Group>
    </GroupedScreen>
  );
}
