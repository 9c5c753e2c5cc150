import { PlatformGlyph } from "@/components/platforms/PlatformGlyph";
import { ChoiceRow, Group } from "@/components/ui";
import { useApp } from "@/hooks/useApp";
import { useEnabledPlatforms } from "@/hooks/useEnabledPlatforms";
import { PLATFORMS } from "@/platforms";

export function PlatformChecklist() {
  const { profiles } = useApp();
  const enabledPlatforms = useEnabledPlatforms();
  return (
    <Group>
      {PLATFORMS.map((platform) => (
        <ChoiceRow
          key={platform.id}
          role="checkbox"
          leading={<PlatformGlyph platform={platform} />}
          title={platform.name}
          isSelected={enabledPlatforms.includes(platform)}
          onPress={() =>
            profiles.setPlatformEnabled(platform.id, !enabledPlatforms.includes(platform))
          }
        />
      ))}
    </Group>
  );
}
