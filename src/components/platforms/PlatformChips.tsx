import { useLingui } from "@lingui/react/macro";
import { useState } from "react";

import { Chip, ChipGroup } from "@/components/ui";
import { useEnabledPlatforms } from "@/hooks/useEnabledPlatforms";
import { PLATFORMS } from "@/platforms";

interface PlatformChipsProps {
  value: string;
  onChange(platformId: string): void;
}

/** Offers the enabled platforms, or all of them if none is, with the initial choice first. */
export function PlatformChips({ value, onChange }: PlatformChipsProps) {
  const { t } = useLingui();
  const [initialId] = useState(value);
  const enabledPlatforms = useEnabledPlatforms();
  const platforms = new Set([
    ...PLATFORMS.filter(({ id }) => id === initialId),
    ...(enabledPlatforms.length > 0 ? enabledPlatforms : PLATFORMS),
  ]);

  return (
    <ChipGroup isSingleLine label={t`Platform`}>
      {[...platforms].map(({ id, name }) => (
        <Chip key={id} label={name} isSelected={id === value} onPress={() => onChange(id)} />
      ))}
    </ChipGroup>
  );
}
