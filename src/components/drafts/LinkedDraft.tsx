import { useLingui } from "@lingui/react/macro";

import { Group } from "@/components/ui";
import { useRecords } from "@/hooks/useApp";

import { DraftRow } from "./DraftRow";

export function LinkedDraft({ reminderId }: { reminderId: string }) {
  const { t } = useLingui();
  const draft = useRecords(({ reminders, drafts }) => drafts[reminders[reminderId]?.draftId ?? ""]);
  if (!draft) return null;
  return (
    <Group title={t`Linked draft`}>
      <DraftRow draft={draft} />
    </Group>
  );
}
