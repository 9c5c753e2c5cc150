import { useLingui } from "@lingui/react/macro";
import { useState } from "react";

import { BackHeader, GroupedScreen } from "@/components/layout";
import { ProfileGroup } from "@/components/profiles/ProfileGroup";
import { ProfileNameDialog } from "@/components/profiles/ProfileNameDialog";
import { ActionRow, Group } from "@/components/ui";
import { PlusIcon } from "@/components/ui/icons";
import { useProfiles } from "@/hooks/useProfiles";
import { getPlatform } from "@/platforms";
import type { ScreenProps } from "@/types/navigation";

export function ProfilesScreen({ route }: ScreenProps<"Profiles">) {
  const { t } = useLingui();
  const { platformId } = route.params;
  const { accountProfiles, canIsolate } = useProfiles(platformId);
  const [isAdding, setIsAdding] = useState(false);

  return (
    <GroupedScreen header={<BackHeader title={getPlatform(platformId).name} />}>
      {accountProfiles.map((profile) => (
        <ProfileGroup key={profile.id} profile={profile} isStoreShared={!canIsolate} />
      ))}
      <Group>
        <ActionRow
          icon={PlusIcon}
          tone="accent"
          title={t`Add profile`}
          note={
            canIsolate
              ? t`Each profile keeps its own login`
              : t`This phone can't keep two logins apart`
          }
          disabled={!canIsolate}
          onPress={() => setIsAdding(true)}
        />
      </Group>
      {isAdding && <ProfileNameDialog platformId={platformId} onClose={() => setIsAdding(false)} />}
    </GroupedScreen>
  );
}
