import { useLingui } from "@lingui/react/macro";

import { PurposeForm } from "@/components/purpose/PurposeForm";
import { SheetFrame } from "@/components/purpose/SheetFrame";
import { Text } from "@/components/ui";
import { useApp, useRecords } from "@/hooks/useApp";
import { getPlatform } from "@/platforms";
import type { ScreenProps } from "@/types/navigation";

export function PurposeSheetScreen({ route: { params } }: ScreenProps<"PurposeSheet">) {
  const { t } = useLingui();
  const { profiles } = useApp();
  const platform = getPlatform(params.platformId);
  const isEnabled = useRecords((records) => records.platformPrefs[platform.id]?.enabled);
  // New params, from a pasted link or a tapped reminder, start a new form.
  if (isEnabled) return <PurposeForm key={JSON.stringify(params)} params={params} />;

  const platformName = platform.name;
  return (
    <SheetFrame
      platform={platform}
      title={t`${platformName} is switched off`}
      action={{ label: t`Enable`, onPress: () => profiles.setPlatformEnabled(platform.id, true) }}
    >
      <Text tone="muted">{t`Enable it to choose a purpose. It will appear on Home too.`}</Text>
    </SheetFrame>
  );
}
