import { useLingui } from "@lingui/react/macro";
import { useState } from "react";
import { View } from "react-native";

import { ActionRow, ConfirmRow, FieldError, Group } from "@/components/ui";
import { LogOutIcon, PencilIcon } from "@/components/ui/icons";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useApp } from "@/hooks/useApp";
import type { AccountProfile } from "@/types/records";

import { ProfileNameDialog } from "./ProfileNameDialog";

export function ProfileGroup({
  profile,
  isStoreShared,
}: {
  profile: AccountProfile;
  isStoreShared: boolean;
}) {
  const { t } = useLingui();
  const { profiles } = useApp();
  const [isRenaming, setIsRenaming] = useState(false);
  const [outcome, setOutcome] = useState<"signed-out" | "failed">();
  const status = outcome === "signed-out" ? t`Signed out.` : undefined;
  useAnnouncement(status);

  const profileName = profile.label;
  const consequence = isStoreShared
    ? t`On this phone, this signs you out of every platform in Errand.`
    : t`This clears its login and site data from this phone. Your account itself is not affected.`;

  function trackOutcome(action: Promise<void>) {
    action.then(
      () => setOutcome("signed-out"),
      () => setOutcome("failed"),
    );
  }

  return (
    <View role="group" aria-label={profileName} className="gap-2">
      <Group title={profileName} footnote={status}>
        <ActionRow icon={PencilIcon} title={t`Rename`} onPress={() => setIsRenaming(true)} />
        <ConfirmRow
          icon={LogOutIcon}
          title={t`Sign out`}
          question={t`Sign out of ${profileName}?`}
          consequence={consequence}
          confirmLabel={t`Sign out`}
          onConfirm={() => trackOutcome(profiles.signOutProfile(profile))}
        />
        <ConfirmRow
          title={t`Delete profile`}
          question={t`Delete ${profileName}?`}
          consequence={consequence}
          onConfirm={() => trackOutcome(profiles.deleteProfile(profile))}
        />
      </Group>
      <FieldError
        message={outcome === "failed" ? t`Couldn't clear the login. Try again.` : undefined}
      />
      {isRenaming && (
        <ProfileNameDialog
          platformId={profile.platformId}
          profile={profile}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </View>
  );
}
