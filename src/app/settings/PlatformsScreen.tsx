import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";

import { BackHeader, GroupedScreen } from "@/components/layout";
import { PlatformGlyph } from "@/components/platforms/PlatformGlyph";
import { Group, SwitchRow, Text } from "@/components/ui";
import { useApp, useRecords } from "@/hooks/useApp";
import { useEnabledPlatforms } from "@/hooks/useEnabledPlatforms";
import { getPlatformProfiles } from "@/lib/profiles";
import { PLATFORMS } from "@/platforms";
import type { ScreenProps } from "@/types/navigation";

export function PlatformsScreen({ navigation }: ScreenProps<"Platforms">) {
  const { t } = useLingui();
  const { profiles } = useApp();
  const enabledPlatforms = useEnabledPlatforms();
  const profilesById = useRecords((records) => records.profiles);

  return (
    <GroupedScreen header={<BackHeader title={t`Platforms`} />}>
      <Text size="sm" tone="muted" className="-mb-3 px-1">
        {t`Tap a platform to manage its account profiles. Switching one off keeps its logins, drafts and reminders.`}
      </Text>
      <Group>
        {PLATFORMS.map((platform) => {
          const profileCount = getPlatformProfiles(profilesById, platform.id).length;
          const profileLink = profileCount > 0 && {
            note: plural(profileCount, { one: "# account profile", other: "# account profiles" }),
            onPress: () => navigation.navigate("Profiles", { platformId: platform.id }),
          };
          return (
            <SwitchRow
              key={platform.id}
              leading={<PlatformGlyph platform={platform} />}
              title={platform.name}
              value={enabledPlatforms.includes(platform)}
              onChange={(enabled) => profiles.setPlatformEnabled(platform.id, enabled)}
              {...profileLink}
            />
          );
        })}
      </Group>
    </GroupedScreen>
  );
}
