import { useLingui } from "@lingui/react/macro";

import { PromptDialog } from "@/components/ui";
import { useApp } from "@/hooks/useApp";
import { useProfiles } from "@/hooks/useProfiles";
import { getNameError } from "@/i18n/messages";
import { foldText } from "@/lib/text";
import type { AccountProfile } from "@/types/records";

interface ProfileNameDialogProps {
  platformId: string;
  /** The profile to rename. Without it, one is added. */
  profile?: AccountProfile;
  onClose(): void;
}

export function ProfileNameDialog({ platformId, profile, onClose }: ProfileNameDialogProps) {
  const { t } = useLingui();
  const { profiles, records } = useApp();
  const { accountProfiles } = useProfiles(platformId);

  function saveLabel(text: string) {
    const label = text.trim();
    const isTaken = accountProfiles.some(
      (other) => other.id !== profile?.id && foldText(other.label) === foldText(label),
    );
    const error = isTaken ? t`Another profile has this name.` : getNameError(label);
    if (error) return error;
    if (profile) records.putItem("profiles", { ...profile, label });
    else profiles.addProfile(platformId, label);
    return undefined;
  }

  return (
    <PromptDialog
      title={profile ? t`Rename` : t`Add profile`}
      label={t`Name`}
      initialText={profile?.label}
      onSave={saveLabel}
      onClose={onClose}
    />
  );
}
