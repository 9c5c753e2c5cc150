import { useLingui } from "@lingui/react/macro";

import { ChoiceRow, Group } from "@/components/ui";
import { useNow } from "@/hooks/useApp";
import { useDrafts } from "@/hooks/useDrafts";
import { useFormats } from "@/hooks/useLocale";
import { getFirstLine } from "@/lib/text";

interface DraftChoiceProps {
  platformId: string;
  value: string | null;
  onChange(draftId: string | null): void;
}

export function DraftChoice({ platformId, value, onChange }: DraftChoiceProps) {
  const { t } = useLingui();
  const { formatDateTime } = useFormats();
  const now = useNow();
  const drafts = useDrafts().filter(
    (draft) => draft.platformId === platformId || draft.id === value,
  );

  return (
    <Group
      role="radiogroup"
      title={t`Linked draft`}
      footnote={drafts.length === 0 ? t`You have no drafts for this platform.` : undefined}
    >
      <ChoiceRow title={t`No draft`} isSelected={value === null} onPress={() => onChange(null)} />
      {drafts.map(({ id, text, updatedAt }) => (
        <ChoiceRow
          key={id}
          title={formatDateTime(updatedAt, now)}
          note={getFirstLine(text)}
          noteLineCount={2}
          isSelected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </Group>
  );
}
